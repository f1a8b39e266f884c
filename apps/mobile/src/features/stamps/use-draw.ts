import { getCurrentDraw } from '@salon/contract/draws';
import type { Reply } from '@salon/contract/endpoint';
import type { StampMonth } from '@salon/contract/stamps';
import { useApiQuery } from '../../data/queries';
import { useTranslated } from '../../strings/language';

/** This month's draw. With no prizes there is none to tell of. */
export function useDraw(): Reply<typeof getCurrentDraw> | undefined {
  const { data } = useApiQuery(getCurrentDraw);
  return data?.prizes.length ? data : undefined;
}

/** A win's prize, in the customer's language. */
export function usePrizeName({ prize, prizeTranslations }: StampMonth): string | undefined {
  const translated = useTranslated();
  return prize && translated(prize, prizeTranslations);
}
