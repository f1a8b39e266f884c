import type { LegalPage } from '@salon/domain/chain/legal-pages';

interface DraftFacts {
  name: string;
  company: string;
  timeZone: string;
  phonePush: boolean;
  stationSearch: boolean;
  mapHost: string | null;
  pictureHost: string | null;
}

/** A line that does not apply to this installation is false or empty. */
export type Drafts = Record<LegalPage, (facts: DraftFacts) => (string | false | null)[]>;
