import { type Chart, listPhotos } from '@salon/domain/charts/chart';
import Images from 'lucide-react-native/icons/images';
import QrCode from 'lucide-react-native/icons/qr-code';
import { lazy, type ReactNode, Suspense, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { chartStrings } from '../../../strings/charts';
import { cardStrings } from '../../../strings/cut-card';
import { useStrings } from '../../../strings/language';
import { IconButton } from '../../../ui/Button';
import { Modal } from '../../../ui/Modal';
import { Sheet } from '../../../ui/Sheet';
import { SPACE } from '../../../ui/theme';
import { photoCaption } from '../photos/photo-caption';
import { StoredPhoto } from '../photos/StoredPhoto';
import { AskBack } from './AskBack';
import { CardFrame } from './CardFrame';
import { CutCard } from './CutCard';
import { Pair } from './card-type';
import { useCustomerLanguage } from './customer-language';

const HandOver = lazy(() => import('./HandOver'));

/** Show to stylist. It is open while it is rendered. */
export function StylistView({ chart, onClose }: { chart: Chart; onClose: () => void }): ReactNode {
  const t = useStrings(cardStrings);
  const shared = useStrings(chartStrings);
  const customerLanguage = useCustomerLanguage();
  const [sheet, setSheet] = useState<'ask' | 'photos' | 'handOver'>();
  const photos = listPhotos(chart.photos);
  const closeSheet = (): void => setSheet(undefined);
  return (
    <Modal label={t.title} onClose={onClose}>
      <CardFrame
        stylist={chart.stylistLanguage}
        customer={customerLanguage}
        onAsk={() => setSheet('ask')}
        onClose={onClose}
        actions={
          <>
            {photos.length > 0 && (
              <IconButton label={shared.photos} icon={Images} onPress={() => setSheet('photos')} />
            )}
            <IconButton label={t.handOver} icon={QrCode} onPress={() => setSheet('handOver')} />
          </>
        }
      >
        <CutCard request={chart} photos={chart.photos} onTap={onClose} />
        {sheet === 'ask' && <AskBack onClose={closeSheet} />}
        {sheet === 'photos' && (
          <Sheet title={shared.photos} onClose={closeSheet}>
            {photos.map((photo) => (
              <View key={photo.view} style={styles.enlarged}>
                <Pair size="medium" words={(language) => photoCaption(photo, language)} />
                <StoredPhoto
                  file={photo.file}
                  label={photoCaption(photo, customerLanguage)}
                  style={styles.photo}
                />
              </View>
            ))}
          </Sheet>
        )}
        {sheet === 'handOver' && (
          <Suspense>
            <HandOver card={{ ...chart, customerLanguage }} onClose={closeSheet} />
          </Suspense>
        )}
      </CardFrame>
    </Modal>
  );
}

const styles = StyleSheet.create({
  enlarged: { gap: SPACE.s },
  photo: { aspectRatio: 3 / 4 },
});
