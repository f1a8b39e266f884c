import type { ReactNode } from 'react';
import { DemoPanel } from '../../features/demo/DemoPanel';
import { SurveyHomeScreen } from '../../features/survey/SurveyHomeScreen';

export default function SurveyTab(): ReactNode {
  return <SurveyHomeScreen extra={<DemoPanel />} />;
}
