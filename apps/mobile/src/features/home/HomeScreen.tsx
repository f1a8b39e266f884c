import type { ReactNode } from 'react';
import { ChartListScreen } from '../charts/list/ChartListScreen';
import { VisitSlip } from './VisitSlip';

export function HomeScreen(): ReactNode {
  return <ChartListScreen above={<VisitSlip />} />;
}
