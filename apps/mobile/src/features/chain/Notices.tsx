import { getNotices } from '@salon/contract/notices';
import { noticesFor } from '@salon/domain/chain/notices';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { useIsFocused } from 'expo-router';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useNow } from '../../data/clock';
import { useApiQuery } from '../../data/queries';
import { useTranslated } from '../../strings/language';
import { Callout } from '../../ui/Callout';

/** What operators have announced for a store, or with no store, for them all. */
export function Notices({ storeCode }: { storeCode: string | undefined }): ReactNode {
  const translated = useTranslated();
  const { data } = useApiQuery(getNotices, undefined, {
    refetchInterval: MINUTE_MS,
    subscribed: useIsFocused(),
  });
  return noticesFor(data?.notices ?? [], storeCode, useNow(MINUTE_MS)).map(
    ({ id, text, textTranslations }) => (
      <Callout key={id} icon={Megaphone} text={translated(text, textTranslations)} />
    ),
  );
}
