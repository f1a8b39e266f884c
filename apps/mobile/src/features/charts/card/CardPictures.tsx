import { say } from '@salon/domain/card-phrases';
import { listPhotos, type Photos } from '@salon/domain/chart';
import type { CutRequest } from '@salon/domain/cut-request';
import { type ReactNode, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { chartStrings } from '../../../strings/charts';
import { useStrings } from '../../../strings/translate';
import { Head } from '../head/Head';
import { photoCaption } from '../photos/photo-caption';
import { StoredPhoto } from '../photos/StoredPhoto';
import { CardTypeContext, Words } from './card-type';

/** From this ratio of height to width, the heads go one above the other to leave the photos more width. */
const TALL = 0.6;

/** The photos and the head from both sides, filling whatever height they are given. */
export function CardPictures({ request, photos }: { request: CutRequest; photos: Photos }): ReactNode {
  const t = useStrings(chartStrings);
  const { stylist, customer } = use(CardTypeContext);
  const [tall, setTall] = useState(false);
  const listed = listPhotos(photos);
  const stacked = tall && listed.length > 0;
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => setTall(layout.height > layout.width * TALL)}
      style={[StyleSheet.absoluteFill, styles.row]}
    >
      {listed.map((photo) => (
        <View key={photo.view} style={[styles.place, { flex: listed.length === 1 ? 1.9 : 1.25 }]}>
          <StoredPhoto
            file={photo.file}
            label={`${t('photo')}: ${photoCaption(photo, customer)}`}
            style={styles.photo}
          />
          <Words size="small" language={stylist} style={styles.mark}>
            {say(photo.mark, stylist)}
          </Words>
        </View>
      ))}
      <View style={stacked ? styles.stack : [styles.row, styles.pair]}>
        <Head request={request} view="front" style={styles.fill} />
        <Head request={request} view="side" style={styles.fill} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 4 },
  fill: { flex: 1 },
  pair: { flex: 2 },
  stack: { flex: 1, gap: 8 },
  place: { justifyContent: 'center' },
  photo: { width: '100%', aspectRatio: 3 / 4, flexShrink: 1, backgroundColor: 'transparent' },
  mark: { fontWeight: '700', textAlign: 'center', paddingTop: 2 },
});
