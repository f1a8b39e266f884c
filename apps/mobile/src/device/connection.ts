import NetInfo from '@react-native-community/netinfo';

// By default NetInfo probes an address of Google's.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchConnection(onChange: (online: boolean) => void): () => void {
  return NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
}
