import type { ReactNode } from 'react';
import { Image } from 'react-native';
import { API_URL } from '../../data/api';
import { useChain } from '../../data/chain';
import { useChainName } from '../../strings/language';
import { Inline } from '../../ui/layout';
import { Text } from '../../ui/Text';

const LOGO = { width: 28, height: 28 };

/** The chain's logo and name, as printed at the head of a ticket. */
export function ChainMark(): ReactNode {
  const { logoUrl } = useChain();
  return (
    <Inline style={{ flexShrink: 1 }}>
      {logoUrl && <Image aria-hidden source={{ uri: API_URL + logoUrl }} resizeMode="contain" style={LOGO} />}
      <Text variant="label" color="inkSoft" style={{ flexShrink: 1 }}>
        {useChainName()}
      </Text>
    </Inline>
  );
}
