import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while the component is mounted. */
export function useScreenAwake(): void {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
