import { say } from '@salon/domain/charts/card-phrases';
import {
  COMFORTS,
  type CutRequest,
  DETAIL_KINDS,
  DETAILS,
  type Detail,
} from '@salon/domain/charts/cut-request';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { editorStrings } from '../../../strings/chart-editor';
import { useLanguage, useStrings } from '../../../strings/language';
import { Chip } from '../../../ui/Chip';
import { Inline, Section } from '../../../ui/layout';
import { Rows } from '../../../ui/Slip';
import { useColors } from '../../../ui/theme';
import { DETAIL_PICTURES } from '../head/detail-pictures';
import { Print } from '../head/Print';
import { Tile, Tiles } from '../Tile';
import { Disclosure } from './Disclosure';
import type { ChangeChart } from './use-draft';

const PICTURE_SIZE = 68;

function DetailPicture({ detail }: { detail: Detail }): ReactNode {
  const { ground } = useColors();
  const { shapes, viewBox } = DETAIL_PICTURES[detail];
  return (
    <View aria-hidden style={[styles.picture, { backgroundColor: ground }]}>
      <Svg width={PICTURE_SIZE} height={PICTURE_SIZE} viewBox={viewBox}>
        <Print shapes={shapes} lineWidth={3} />
      </Svg>
    </View>
  );
}

type Props = Pick<CutRequest, 'details' | 'comforts'> & { change: ChangeChart };

/** Details and comfort notes. Pressing a chosen one takes it back. */
export const Extras = memo(function Extras({ details, comforts, change }: Props): ReactNode {
  const t = useStrings(editorStrings);
  const language = useLanguage();
  return (
    <Rows>
      <Disclosure title={t.details} count={DETAIL_KINDS.filter((kind) => details[kind]).length}>
        {DETAIL_KINDS.map((kind) => (
          <Section key={kind} title={say(kind, language)}>
            <Tiles>
              {DETAILS[kind].map((detail) => {
                const selected = details[kind] === detail;
                return (
                  <Tile
                    key={detail}
                    label={say(detail, language)}
                    selected={selected}
                    onPress={() =>
                      change(() => ({ details: { ...details, [kind]: selected ? undefined : detail } }))
                    }
                  >
                    <DetailPicture detail={detail} />
                  </Tile>
                );
              })}
            </Tiles>
          </Section>
        ))}
      </Disclosure>
      <Disclosure title={t.comfort} count={comforts.length}>
        <Inline wrap>
          {COMFORTS.map((comfort) => {
            const selected = comforts.includes(comfort);
            const toggled = selected ? comforts.filter((each) => each !== comfort) : [...comforts, comfort];
            return (
              <Chip
                key={comfort}
                label={say(comfort, language)}
                selected={selected}
                onPress={() => change(() => ({ comforts: toggled }))}
              />
            );
          })}
        </Inline>
      </Disclosure>
    </Rows>
  );
});

const styles = StyleSheet.create({
  picture: { overflow: 'hidden', borderRadius: PICTURE_SIZE / 2 },
});
