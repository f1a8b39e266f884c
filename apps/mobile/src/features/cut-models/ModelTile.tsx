import type { CutModel } from '@salon/contract/cut-models';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { API_URL } from '../../data/api';
import { cutModelStrings } from '../../strings/cut-models';
import { useStrings } from '../../strings/language';
import { genderStrings, styleStrings } from '../../strings/profile';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { RADIUS, SPACE, useColors } from '../../ui/theme';

interface Props {
  model: CutModel;
  /** Its place in the grid, from 1, which tells two alike apart when they are read out. */
  number: number;
  failed: boolean;
  onFail: () => void;
  onPress: () => void;
}

export function ModelTile({ model, number, failed, onFail, onPress }: Props): ReactNode {
  const t = useStrings(cutModelStrings);
  const gender = useStrings(genderStrings)[model.gender];
  const length = useStrings(styleStrings)[model.length];
  const colors = useColors();
  const uri = model.imageUrl.startsWith('/') ? API_URL + model.imageUrl : model.imageUrl;
  return (
    <View style={styles.cell}>
      <Touchable
        role="button"
        aria-label={t.model(number, gender, length)}
        disabled={failed}
        onPress={onPress}
        style={[styles.tile, { borderColor: colors.rule }]}
      >
        <View style={[styles.picture, { backgroundColor: colors.ground }]}>
          {failed ? (
            <>
              <Icon icon={ImageOff} size={32} color="inkSoft" />
              <Text variant="caption">{t.noPicture}</Text>
            </>
          ) : (
            <Image testID="model-picture" source={{ uri }} onError={onFail} style={StyleSheet.absoluteFill} />
          )}
        </View>
        <Text variant="caption" style={styles.caption}>
          {gender} · {length}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { width: '50%', padding: SPACE.xs },
  tile: { borderWidth: 1, borderRadius: RADIUS, overflow: 'hidden' },
  picture: { aspectRatio: 3 / 4, alignItems: 'center', justifyContent: 'center', gap: SPACE.s },
  caption: { padding: SPACE.s },
});
