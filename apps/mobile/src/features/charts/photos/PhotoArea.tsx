import { say } from '@salon/domain/charts/card-phrases';
import {
  listPhotos,
  PHOTO_MARKS,
  PHOTO_VIEWS,
  type Photo,
  type Photos,
  type PhotoView,
} from '@salon/domain/charts/chart';
import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { editorStrings } from '../../../strings/chart-editor';
import { chartStrings } from '../../../strings/charts';
import { useLanguage, useStrings } from '../../../strings/language';
import { IconButton } from '../../../ui/Button';
import { Icon } from '../../../ui/Icon';
import { Column, Inline } from '../../../ui/layout';
import { Slip } from '../../../ui/Slip';
import { Text } from '../../../ui/Text';
import { RADIUS, SPACE, useColors } from '../../../ui/theme';
import { Tile } from '../Tile';
import { type NewPhoto, PhotoSources } from './PhotoSources';
import { StoredPhoto } from './StoredPhoto';

interface Props {
  photos: Photos;
  /** Photos of a finished cut are the customer's own, and need no mark. */
  ofResult?: boolean;
  onChange: (view: PhotoView, photo: Photo | undefined) => void;
  onLeaving?: () => Promise<unknown>;
}

/** One photo and its sources. The other two views and the marks appear once there is a photo. */
export const PhotoArea = memo(function PhotoArea({
  photos,
  ofResult,
  onChange,
  onLeaving,
}: Props): ReactNode {
  const t = useStrings(editorStrings);
  const shared = useStrings(chartStrings);
  const language = useLanguage();
  const colors = useColors();
  const [view, setView] = useState<PhotoView>(listPhotos(photos)[0]?.view ?? 'front');
  const photo = photos[view];

  function add(added: NewPhoto): void {
    const usualMark = added.source === 'camera' ? 'now' : 'likeThis';
    onChange(view, { ...added, mark: ofResult ? 'lastTime' : usualMark });
  }

  return (
    <Slip>
      <PhotoSources withModels={!ofResult} onLeaving={onLeaving} onPhoto={add}>
        {photo ? (
          <View style={styles.picture}>
            <StoredPhoto file={photo.file} label={shared.photo} style={StyleSheet.absoluteFill} />
            <IconButton
              label={t.removePhoto}
              icon={X}
              outlined
              onPress={() => onChange(view, undefined)}
              style={styles.remove}
            />
          </View>
        ) : (
          <Column
            gap="s"
            align="center"
            justify="center"
            style={[styles.picture, styles.blank, { borderColor: colors.edge }]}
          >
            <Icon icon={Camera} size={28} color="inkSoft" />
            <Text variant="caption" color="inkSoft" center>
              {t.noPhoto}
            </Text>
          </Column>
        )}
      </PhotoSources>
      {photo && !ofResult && (
        <Inline align="stretch">
          {PHOTO_MARKS.map((mark) => (
            <Tile
              key={mark}
              label={say(mark, language)}
              selected={photo.mark === mark}
              onPress={() => onChange(view, { ...photo, mark })}
            />
          ))}
        </Inline>
      )}
      {(listPhotos(photos).length > 0 || view !== 'front') && (
        <Inline align="stretch">
          {PHOTO_VIEWS.map((each) => (
            <Tile key={each} label={t[`${each}Photo`]} selected={each === view} onPress={() => setView(each)}>
              {photos[each] ? (
                <StoredPhoto file={photos[each].file} thumbnail style={styles.thumbnail} />
              ) : (
                <Column align="center" justify="center" style={styles.thumbnail}>
                  <Icon icon={Plus} color="inkSoft" />
                </Column>
              )}
            </Tile>
          ))}
        </Inline>
      )}
    </Slip>
  );
});

const styles = StyleSheet.create({
  picture: { flexGrow: 1, minHeight: 148 },
  blank: { borderWidth: 1, borderStyle: 'dashed', borderRadius: RADIUS },
  remove: { position: 'absolute', right: -SPACE.xs, top: -SPACE.xs },
  thumbnail: { width: 36, height: 36 },
});
