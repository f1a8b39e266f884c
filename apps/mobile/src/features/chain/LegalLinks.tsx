import { LEGAL_TITLES, type LegalPage, legalPath } from '@salon/domain/chain/legal-pages';
import type { ReactNode } from 'react';
import { API_URL } from '../../data/api';
import { useLanguage } from '../../strings/language';
import { Link } from '../../ui/Link';
import { Inline } from '../../ui/layout';

/** The pages are the server's own, so they open beside the app. */
export function LegalLinks({ pages }: { pages: readonly LegalPage[] }): ReactNode {
  const language = useLanguage();
  const origin = API_URL || (globalThis.location?.origin ?? '');
  return (
    <Inline wrap gap="l" style={{ rowGap: 0 }}>
      {pages.map((page) => (
        <Link key={page} label={LEGAL_TITLES[page][language]} href={origin + legalPath(page, language)} />
      ))}
    </Inline>
  );
}
