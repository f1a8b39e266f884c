import {
  MODEL_GENDERS,
  MODEL_LENGTHS,
  type ModelGender,
  type ModelLength,
  type OfferedCutModel,
} from '@salon/contract/cut-models';
import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { commonStrings } from '../../strings/common';
import { cutModelStrings } from '../../strings/cut-models';
import { useStrings } from '../../strings/language';
import { genderStrings, styleStrings } from '../../strings/profile';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { EmptyState } from '../../ui/EmptyState';
import { Column, Inline } from '../../ui/layout';
import { Select } from '../../ui/Select';
import { SPACE } from '../../ui/theme';
import { ModelTile } from './ModelTile';

interface Props {
  models: readonly OfferedCutModel[];
  onPick: (model: OfferedCutModel) => void;
}

export function ModelGrid({ models, onPick }: Props): ReactNode {
  const t = useStrings(cutModelStrings);
  const common = useStrings(commonStrings);
  const genders = useStrings(genderStrings);
  const lengths = useStrings(styleStrings);
  const [gender, setGender] = useState<ModelGender | null>(null);
  const [length, setLength] = useState<ModelLength | null>(null);
  const [failedUrls, setFailedUrls] = useState<readonly string[]>([]);
  const any = { value: null, label: common.any };
  const shown = models.filter(
    (model) => (!gender || model.gender === gender) && (!length || model.length === length),
  );

  function showAll(): void {
    setGender(null);
    setLength(null);
  }

  return (
    <FlatList
      data={shown}
      extraData={failedUrls}
      numColumns={2}
      initialNumToRender={4}
      contentContainerStyle={styles.grid}
      ListHeaderComponent={
        <Column style={styles.header}>
          <Inline gap="s" align="flex-start">
            <View style={styles.filter}>
              <Select
                label={genders.label}
                value={gender}
                onChange={setGender}
                options={[any, ...MODEL_GENDERS.map((value) => ({ value, label: genders[value] }))]}
              />
            </View>
            <View style={styles.filter}>
              <Select
                label={t.length}
                value={length}
                onChange={setLength}
                options={[any, ...MODEL_LENGTHS.map((value) => ({ value, label: lengths[value] }))]}
              />
            </View>
          </Inline>
          {shown.some(({ imageUrl }) => failedUrls.includes(imageUrl)) && (
            <Callout tone="warn" text={t.picturesFailed}>
              <Button compact label={common.retry} onPress={() => setFailedUrls([])} />
            </Callout>
          )}
        </Column>
      }
      ListEmptyComponent={
        <EmptyState title={t.noMatch}>
          <Button label={t.showAll} onPress={showAll} />
        </EmptyState>
      }
      renderItem={({ item, index }) => (
        <ModelTile
          model={item}
          number={index + 1}
          failed={failedUrls.includes(item.imageUrl)}
          onFail={() => setFailedUrls((urls) => [...urls, item.imageUrl])}
          onPress={() => onPick(item)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  grid: { padding: SPACE.m },
  header: { padding: SPACE.xs, paddingBottom: SPACE.m },
  filter: { flex: 1 },
});
