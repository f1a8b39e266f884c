import { getCutModels, RENEW_LINKS_MS } from '@salon/contract/cut-models';
import { Unreachable } from '@salon/contract/errors';
import Scissors from 'lucide-react-native/icons/scissors';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { API_URL } from '../../data/api';
import { useOnline } from '../../data/online';
import { useApiQuery } from '../../data/queries';
import { commonStrings } from '../../strings/common';
import { cutModelStrings } from '../../strings/cut-models';
import { useStrings } from '../../strings/language';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Sheet } from '../../ui/Sheet';
import { failureOf, Pending } from '../../ui/states';
import { ModelGrid } from './ModelGrid';

interface Props {
  /** `imageUrl` can be fetched at once, on the web too. It expires, so copy the image and never keep the link. */
  onPick: (model: { id: string; imageUrl: string }) => void;
  onClose: () => void;
}

function Models({ onPick }: Pick<Props, 'onPick'>): ReactNode {
  const t = useStrings(cutModelStrings);
  const common = useStrings(commonStrings);
  const online = useOnline();
  const query = useApiQuery(getCutModels, undefined, {
    keep: false,
    gcTime: 0,
    refetchInterval: RENEW_LINKS_MS,
  });

  if (!online || failureOf(query) instanceof Unreachable)
    return (
      <EmptyState icon={WifiOff} title={t.offline} message={t.offlineAdvice}>
        {online && <Button label={common.retry} onPress={() => void query.refetch()} />}
      </EmptyState>
    );
  if (!query.data) return <Pending query={query} />;
  if (query.data.models.length === 0)
    return <EmptyState icon={Scissors} title={t.none} message={t.noneAdvice} />;
  return (
    <ModelGrid
      models={query.data.models}
      onPick={({ id, copyUrl }) => onPick({ id, imageUrl: API_URL + copyUrl })}
    />
  );
}

/** Open while it is rendered. */
export function ModelPicker({ onPick, onClose }: Props): ReactNode {
  const t = useStrings(cutModelStrings);
  return (
    <Sheet title={t.title} onClose={onClose} list tall>
      <Models onPick={onPick} />
    </Sheet>
  );
}
