import type { ReactNode } from 'react';
import { frameStrings } from '../../strings/frame.ts';
import { useStrings } from '../../strings/language.ts';
import { Page } from '../../ui/Page.tsx';

export default function NotFound(): ReactNode {
  const t = useStrings(frameStrings);
  return <Page title={t.notFound} description={t.useMenu} />;
}
