import { say } from '@salon/domain/charts/card-phrases';
import { listPhotos, type Photos } from '@salon/domain/charts/chart';
import type { CutRequest } from '@salon/domain/charts/cut-request';
import { type ReactNode, use, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { chartStrings } from '../../../strings/charts';
import { useStrings } from '../../../strings/language';
import { Head } from '../head/Head';
import { photoCaption } from '../photos/photo-caption';
import { StoredPhoto } from '../photos/StoredPhoto';
import { CardTypeContext, Words } from './card-type';

/** Where the heads go so that the photos are largest: in line with them, stacked beside them, or under them. */
function arrange(photoCount: number, heightPerWidth: number): Record<'all' | 'photos' | 'heads', ViewStyle> {
  const photos = { flex: photoCount === 1 ? 1.9 : photoCount * 1.25 };
  if (photoCount > 1 && heightPerWidth > 0.85)
    return { all: styles.column, photos: { flex: 1.4 }, heads: { ...styles.row, flex: 1 } };
  if (photoCount > 0 && heightPerWidth > 0.6)
    return { all: styles.row, photos, heads: { ...styles.column, flex: 1 } };
  return { all: styles.row, photos, heads: { ...styles.row, flex: 2 } };
}

/** The photos and the head from both sides, filling whatever height they are given. */
export function CardPictures({ request, photos }: { request: CutRequest; photos: Photos }): ReactNode {
  const t = useStrings(chartStrings);
  const { stylist, customer } = use(CardTypeContext);
  const [heightPerWidth, setHeightPerWidth] = useState(0);
  const listed = listPhotos(photos);
  const layout = arrange(listed.length, heightPerWidth);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeightPerWidth(nativeEvent.layout.height / nativeEvent.layout.width)}
      style={[StyleSheet.absoluteFill, layout.all]}
    >
      {listed.length > 0 && (
        <View style={[styles.row, layout.photos]}>
          {listed.map((photo) => (
            <View key={photo.view} style={styles.place}>
              <StoredPhoto
                file={photo.file}
                label={`${t.photo}: ${photoCaption(photo, customer)}`}
                style={styles.photo}
              />
              <Words size="small" language={stylist} style={styles.mark}>
                {say(photo.mark, stylist)}
              </Words>
            </View>
          ))}
        </View>
      )}
      <View style={layout.heads}>
        <Head request={request} view="front" style={styles.place} />
        <Head request={request} view="side" style={styles.place} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 4 },
  column: { gap: 8 },
  place: { flex: 1, justifyContent: 'center' },
  photo: { width: '100%', aspectRatio: 3 / 4, flexShrink: 1, backgroundColor: 'transparent' },
  mark: { fontWeight: '700', textAlign: 'center', paddingTop: 2 },
});
