import type { ReactNode } from 'react';
import { useStrings } from '../../strings/language.ts';
import { surveysStrings } from '../../strings/surveys.ts';
import { Page } from '../../ui/Page.tsx';
import { ScoreDrops } from './ScoreDrops.tsx';
import { StoresCompared } from './StoresCompared.tsx';

export default function SurveysPage(): ReactNode {
  const t = useStrings(surveysStrings);
  return (
    <Page title={t.title} description={t.privacy}>
      <ScoreDrops />
      <StoresCompared />
    </Page>
  );
}
