import { say } from '@salon/domain/card-phrases';
import { listPhotos, type Photos } from '@salon/domain/chart';
import type { CutRequest } from '@salon/domain/cut-request';
import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { chartStrings } from '../../../strings/charts';
import { useStrings } from '../../../strings/translate';
import { Head } from '../head/Head';
import { photoCaption } from '../photos/photo-caption';
import { StoredPhoto } from '../photos/StoredPhoto';
import { CardTypeContext, Words } from './card-type';

/** The photos and the head from both sides, filling whatever height they are given. */
export function CardPictures({ request, photos }: { request: CutRequest; photos: Photos }): ReactNode {
  const t = useStrings(chartStrings);
  const { stylist, customer } = use(CardTypeContext);
  const listed = listPhotos(photos);
  return (
    <View style={[StyleSheet.absoluteFill, styles.row]}>
      {listed.map((photo) => (
        <View key={photo.view} style={{ flex: listed.length === 1 ? 1.9 : 1.25 }}>
          <StoredPhoto
            file={photo.file}
            label={`${t('photo')}: ${photoCaption(photo, customer)}`}
            style={styles.fill}
          />
          <Words size="small" language={stylist} style={styles.mark}>
            {say(photo.mark, stylist)}
          </Words>
        </View>
      ))}
      <Head request={request} view="front" style={styles.fill} />
      <Head request={request} view="side" style={styles.fill} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 4 },
  fill: { flex: 1 },
  mark: { fontWeight: '700', textAlign: 'center', paddingTop: 2 },
});
