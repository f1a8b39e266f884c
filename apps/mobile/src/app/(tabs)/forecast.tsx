import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export default function ForecastTab(): ReactNode {
  return <Screen title="Forecast">{null}</Screen>;
}
