import type { Card } from '@salon/domain/charts/card-link';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactNode, useState } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { API_URL } from '../../../data/api';
import { useService } from '../../../data/service';
import { shareLink } from '../../../device/share-link';
import { cardStrings } from '../../../strings/cut-card';
import { useStrings } from '../../../strings/language';
import { Button } from '../../../ui/Button';
import { Callout } from '../../../ui/Callout';
import { QrCode } from '../../../ui/QrCode';
import { Sheet } from '../../../ui/Sheet';
import { Loading } from '../../../ui/states';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { SPACE } from '../../../ui/theme';
import { usePacking } from '../use-packing';

/** The most that a QR code holds at the error correction that we use. */
const QR_CAPACITY_BYTES = 2331;

export default function HandOver({ card, onClose }: { card: Card; onClose: () => void }): ReactNode {
  const t = useStrings(cardStrings);
  const { width } = useWindowDimensions();
  const service = useService();
  const ownOrigin = Platform.OS === 'web' ? location.origin : API_URL;
  const origin = service?.publicUrlSet ? service.publicUrl : ownOrigin;
  const packing = usePacking();
  const [outcome, setOutcome] = useState<'shared' | 'copied' | 'copyByHand'>();
  const url = packing && `${origin}/card#${packing.encodeCard(card)}`;
  return (
    <Sheet title={t.handOver} onClose={onClose}>
      {url ? (
        <>
          {url.length <= QR_CAPACITY_BYTES ? (
            <QrCode value={url} label={t.qrCode} size={Math.min(320, width - 2 * SPACE.l)} />
          ) : (
            <Callout tone="warn" text={t.tooLongForQr} />
          )}
          <Text variant="small" color="inkSoft">
            {t.handOverAdvice}
          </Text>
          <Button
            label={t.shareLink}
            icon={Share2}
            kind="primary"
            onPress={() => shareLink(url).then(setOutcome, () => setOutcome('copyByHand'))}
          />
          {outcome && outcome !== 'shared' && (
            <Callout tone={outcome === 'copied' ? 'good' : 'info'} text={t[outcome]} />
          )}
          <TextField label={t.link} value={url} readOnly selectTextOnFocus mono />
        </>
      ) : (
        <Loading />
      )}
    </Sheet>
  );
}
