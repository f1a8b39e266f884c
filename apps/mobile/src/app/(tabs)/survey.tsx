import type { ReactNode } from 'react';
import { Screen } from '../../ui/Screen';

export default function SurveyTab(): ReactNode {
  return <Screen title="Survey">{null}</Screen>;
}
