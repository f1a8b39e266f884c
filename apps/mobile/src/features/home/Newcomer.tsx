import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { homeStrings } from '../../strings/home';
import { useStrings } from '../../strings/language';
import { storeStrings } from '../../strings/stores';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { goTo } from '../../ui/link-props';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/theme';
import { ChainMark } from '../chain/ChainMark';

export function Newcomer(): ReactNode {
  const t = useStrings(homeStrings);
  const words = useStrings(storeStrings);
  return (
    <Column gap="s" style={{ padding: SPACE.l }}>
      <ChainMark />
      <Text variant="small">{t.findAdvice}</Text>
      <Button compact icon={MapPin} label={words.findStore} onPress={() => goTo('/map')} />
    </Column>
  );
}
