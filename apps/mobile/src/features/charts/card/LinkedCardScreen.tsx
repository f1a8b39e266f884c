import { useLocalSearchParams } from 'expo-router';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { cardStrings } from '../../../strings/cut-card';
import { useStrings } from '../../../strings/language';
import { EmptyState } from '../../../ui/EmptyState';
import { goBack, Screen } from '../../../ui/Screen';
import { Loading } from '../../../ui/states';
import { usePacking } from '../use-packing';
import { AskBack } from './AskBack';
import { CardFrame } from './CardFrame';
import { CutCard } from './CutCard';

/** A handed-over card. It is read from the address alone, and nothing of it is stored. */
export function LinkedCardScreen(): ReactNode {
  const t = useStrings(cardStrings);
  const fragment = useLocalSearchParams<{ '#'?: string }>()['#'] ?? '';
  const [asking, setAsking] = useState(false);
  const opened = usePacking()?.decodeCard(fragment);

  if (opened && 'card' in opened) {
    const { card } = opened;
    return (
      <View role="main" aria-label={t.title} style={{ flex: 1 }}>
        <CardFrame
          key={fragment}
          stylist={card.stylistLanguage}
          customer={card.customerLanguage}
          onAsk={() => setAsking(true)}
          onClose={goBack}
        >
          <CutCard request={card} photos={{}} />
          {asking && <AskBack onClose={() => setAsking(false)} />}
        </CardFrame>
      </View>
    );
  }
  return (
    <Screen title={t.title} back>
      {opened ? (
        <EmptyState
          icon={Link2Off}
          title={t[opened.problem]}
          message={opened.problem === 'newerVersion' ? t.versionAdvice : t.linkAdvice}
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
