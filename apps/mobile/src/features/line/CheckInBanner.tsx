import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useStrings } from '../../strings/language';
import { queueStrings } from '../../strings/queue';
import { Row } from '../../ui/Row';
import { Slip } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { standingText } from './standing';
import { useCheckIn } from './use-check-in';

/** The way back to a live check-in. */
export function CheckInBanner(): ReactNode {
  const t = useStrings(queueStrings);
  const colors = useColors();
  const { checkIn, first } = useCheckIn();
  if (!checkIn || !first) return null;
  const behind = first.state === 'waiting' && first.ahead;
  return (
    <Slip bare style={{ borderColor: colors.accent }}>
      <Row
        href="/line"
        icon={Ticket}
        title={behind ? t.ahead(behind) : standingText(first, t)}
        detail={checkIn.storeName}
        trailing={
          <Text variant="figure" color="accent">
            {first.number}
          </Text>
        }
      />
    </Slip>
  );
}
