import { thumbnailOf } from '@salon/domain/charts/chart';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useState } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { usePhotoUri } from '../../../device/photo-files';
import { chartStrings } from '../../../strings/charts';
import { useStrings } from '../../../strings/language';
import { Icon } from '../../../ui/Icon';
import { RADIUS, useColors } from '../../../ui/theme';

interface Props {
  file: string;
  /** Left out where the words beside the photo say enough. */
  label?: string;
  /** A thumbnail is cropped to its box. A full photo never is, as the hair is at its edges. */
  thumbnail?: boolean;
  style: StyleProp<ViewStyle>;
}

/** A photo from the app's storage, or a placeholder when its file is gone. */
export function StoredPhoto({ file, label, thumbnail, style }: Props): ReactNode {
  const t = useStrings(chartStrings);
  const colors = useColors();
  const uri = usePhotoUri(thumbnail ? thumbnailOf(file) : file);
  const [brokenUri, setBrokenUri] = useState<string>();
  const missing = uri === null || (uri !== undefined && uri === brokenUri);
  return (
    <View style={[styles.frame, { backgroundColor: colors.ground }, style]} aria-hidden={!label}>
      {missing && (
        <View role="img" accessible aria-label={t.photoMissing}>
          <Icon icon={ImageOff} size={thumbnail ? 20 : 32} color="inkSoft" />
        </View>
      )}
      {uri && !missing ? (
        <Image
          source={{ uri }}
          accessible={Boolean(label)}
          accessibilityLabel={label}
          resizeMode={thumbnail ? 'cover' : 'contain'}
          onError={() => setBrokenUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS, overflow: 'hidden' },
});
