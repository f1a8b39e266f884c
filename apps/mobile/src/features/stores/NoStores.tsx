import StoreIcon from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useStrings } from '../../strings/language';
import { storeStrings } from '../../strings/stores';
import { EmptyState } from '../../ui/EmptyState';

export function NoStores(): ReactNode {
  const t = useStrings(storeStrings);
  return <EmptyState icon={StoreIcon} title={t.noStores} message={t.noStoresAdvice} />;
}
