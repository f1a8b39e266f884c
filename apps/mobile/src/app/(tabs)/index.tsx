import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export default function ChartTab(): ReactNode {
  return <Screen title="Chart">{null}</Screen>;
}
