import { say } from '@salon/domain/charts/card-phrases';
import {
  listPhotos,
  PHOTO_MARKS,
  PHOTO_VIEWS,
  type Photos,
  type PhotoView,
} from '@salon/domain/charts/chart';
import Plus from 'lucide-react-native/icons/plus';
import UserRound from 'lucide-react-native/icons/user-round';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { editorStrings } from '../../../strings/chart-editor';
import { chartStrings } from '../../../strings/charts';
import { useLanguage, useStrings } from '../../../strings/language';
import { IconButton } from '../../../ui/Button';
import { Callout } from '../../../ui/Callout';
import { Icon } from '../../../ui/Icon';
import { Column } from '../../../ui/layout';
import { Slip } from '../../../ui/Slip';
import { RADIUS, SPACE, useColors } from '../../../ui/theme';
import { Tile, Tiles } from '../Tile';
import { type Origin, PhotoSources } from './PhotoSources';
import { StoredPhoto } from './StoredPhoto';
import type { PhotoIntake } from './use-photo-intake';

interface Props {
  photos: Photos;
  intake: PhotoIntake;
  /** Photos of a finished cut are the customer's own, and need no mark. */
  ofResult?: boolean;
  onLeaving?: () => Promise<unknown>;
}

/** One photo and its sources. The other two views and the marks appear once there is a photo. */
export const PhotoArea = memo(function PhotoArea({ photos, intake, ofResult, onLeaving }: Props): ReactNode {
  const t = useStrings(editorStrings);
  const shared = useStrings(chartStrings);
  const language = useLanguage();
  const colors = useColors();
  const [view, setView] = useState<PhotoView>(listPhotos(photos)[0]?.view ?? 'front');
  const photo = photos[view];
  const loading = intake.loading.includes(view);

  function choose(uri: string, origin: Origin): void {
    const usualMark = origin.source === 'camera' ? 'now' : 'likeThis';
    intake.take(view, uri, { ...origin, mark: ofResult ? 'lastTime' : usualMark });
  }

  const remove = photo && (
    <IconButton label={t.removePhoto} icon={X} outlined onPress={() => intake.change(view, undefined)} />
  );

  return (
    <Slip style={styles.slip}>
      <PhotoSources withModels={!ofResult} onLeaving={onLeaving} onChoose={choose}>
        {photo && !loading ? (
          <StoredPhoto file={photo.file} label={shared.photo} style={styles.picture} />
        ) : (
          <Column
            align="center"
            justify="center"
            style={[styles.picture, styles.blank, { borderColor: colors.edge }]}
          >
            {loading ? (
              <ActivityIndicator aria-label={t.photoLoading} color={colors.ink} />
            ) : (
              <Icon icon={UserRound} size={28} color="inkSoft" />
            )}
          </Column>
        )}
      </PhotoSources>
      {intake.failed && (
        <Callout tone="danger" text={intake.failed === 'model' ? t.modelFailed : t.photoFailed} />
      )}
      {photo && !ofResult && (
        <Tiles>
          {PHOTO_MARKS.map((mark) => (
            <Tile
              key={mark}
              label={say(mark, language)}
              selected={photo.mark === mark}
              onPress={() => intake.change(view, { ...photo, mark })}
            />
          ))}
          {remove}
        </Tiles>
      )}
      {(listPhotos(photos).length > 0 || view !== 'front') && (
        <Tiles>
          {PHOTO_VIEWS.map((each) => (
            <Tile
              key={each}
              inline
              label={t[`${each}Photo`]}
              selected={each === view}
              onPress={() => setView(each)}
            >
              {photos[each] ? (
                <StoredPhoto file={photos[each].file} thumbnail style={styles.thumbnail} />
              ) : (
                <Icon icon={Plus} size={16} color="inkSoft" />
              )}
            </Tile>
          ))}
          {ofResult && remove}
        </Tiles>
      )}
    </Slip>
  );
});

const styles = StyleSheet.create({
  slip: { padding: SPACE.s, gap: SPACE.s },
  picture: { width: 64, height: 64 },
  blank: { borderWidth: 1, borderStyle: 'dashed', borderRadius: RADIUS },
  thumbnail: { width: 24, height: 30 },
});
