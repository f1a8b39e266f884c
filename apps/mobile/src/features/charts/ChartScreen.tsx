import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AfterCutScreen } from './AfterCutScreen';
import { ChartEditorScreen } from './editor/ChartEditorScreen';

/** Both screens take photos. On the web, code that two routes share would load with the first screen. */
export function ChartScreen(): ReactNode {
  const { id, step } = useLocalSearchParams<{ id: string; step?: string }>();
  return step === 'after-cut' ? <AfterCutScreen key={id} id={id} /> : <ChartEditorScreen />;
}
