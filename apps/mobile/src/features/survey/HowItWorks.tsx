import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../strings/language';
import { ticketStrings } from '../../strings/tickets';
import { Face } from '../../ui/Face';
import { Icon } from '../../ui/Icon';
import { Column, Split } from '../../ui/layout';
import { Slip } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { StampMark } from '../stamps/StampMark';

const SIZE = 56;

export function HowItWorks(): ReactNode {
  const t = useStrings(ticketStrings);
  const steps = [
    [t.stepScan, <Icon key="scan" icon={ScanBarcode} size={SIZE - 8} />],
    [t.stepRate, <Face key="rate" level={5} size={SIZE - 8} />],
    [t.stepStamp, <StampMark key="stamp" size={SIZE} tilt={-12} />],
  ] as const;
  return (
    <Slip>
      <Split align="flex-start">
        {steps.map(([words, picture]) => (
          <Column key={words} gap="s" align="center">
            <View style={{ height: SIZE, justifyContent: 'center' }}>{picture}</View>
            <Text variant="small" bold center>
              {words}
            </Text>
          </Column>
        ))}
      </Split>
    </Slip>
  );
}
