import { say } from '@salon/domain/charts/card-phrases';
import { sayZone } from '@salon/domain/charts/card-wording';
import { findContradictions } from '@salon/domain/charts/cut-contradictions';
import { bandOf, type CutRequest, isKept, ZONES } from '@salon/domain/charts/cut-request';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { editorStrings } from '../../../strings/chart-editor';
import { useLanguage, useStrings } from '../../../strings/language';
import { Callout } from '../../../ui/Callout';
import { Column, Inline } from '../../../ui/layout';
import { Perforation, Slip } from '../../../ui/Slip';
import { Text } from '../../../ui/Text';
import { SPACE } from '../../../ui/theme';
import { HEAD_ASPECT } from '../head/drawing';
import { Head } from '../head/Head';
import { AmountFields } from './AmountFields';
import { Dial } from './Dial';
import { Slider } from './Slider';
import type { ChangeChart } from './use-draft';

interface Props {
  request: CutRequest;
  change: ChangeChart;
  onDragging: (dragging: boolean) => void;
}

interface ReadingProps {
  name: string;
  words: string;
  level?: number;
  accent?: boolean;
}

function Reading({ name, words, level, accent }: ReadingProps): ReactNode {
  return (
    <Inline justify="space-between" align="baseline" aria-hidden>
      <Text variant="strong">{name}</Text>
      {level !== undefined && (
        <Text variant="code" color="inkSoft" style={styles.level}>
          {level}
        </Text>
      )}
      <Text color={accent ? 'accent' : 'ink'} style={styles.words}>
        {words}
      </Text>
    </Inline>
  );
}

function Ends({ low, high }: { low: string; high: string }): ReactNode {
  return (
    <Inline justify="space-between">
      {[low, high].map((end) => (
        <Text key={end} variant="caption" color="inkSoft">
          {end}
        </Text>
      ))}
    </Inline>
  );
}

export function DialSlip({ request, change, onDragging }: Props): ReactNode {
  const language = useLanguage();
  const label = say('overall', language);
  const band = say(`dial${bandOf(request.dial)}`, language);
  return (
    <Slip>
      <Reading name={label} words={band} />
      <View style={styles.dial}>
        <Dial
          label={label}
          level={request.dial}
          band={band}
          onChange={(dial) => change(() => ({ dial }))}
          onDragging={onDragging}
        />
        <View style={styles.dialEnds}>
          <Ends low={say('dial0', language)} high={say('dial4', language)} />
        </View>
      </View>
    </Slip>
  );
}

export function ZonesSlip({ request, change, onDragging }: Props): ReactNode {
  const t = useStrings(editorStrings);
  const language = useLanguage();
  return (
    <Slip bare>
      <Inline justify="center" gap="xl" style={styles.heads}>
        <Head request={request} view="front" style={styles.head} />
        <Head request={request} view="side" style={styles.head} />
      </Inline>
      <Perforation strong />
      <Column gap="xs" style={styles.zones}>
        {ZONES.map((zone) => {
          const { name, instruction, versusLastTime } = sayZone(request, zone, language);
          const kept = isKept(request, zone);
          return (
            <View key={zone}>
              <Reading name={name} words={instruction} level={request[zone]} accent={kept} />
              <Slider
                label={name}
                level={request[zone]}
                band={instruction}
                muted={kept}
                onDragging={onDragging}
                onChange={(level) =>
                  change((chart) => ({
                    [zone]: level,
                    versusLastTime: { ...chart.versusLastTime, [zone]: undefined },
                  }))
                }
              />
              {versusLastTime ? (
                <Text variant="caption" color="accent" bold style={styles.versus}>
                  {versusLastTime}
                </Text>
              ) : null}
            </View>
          );
        })}
        <Ends low={t.trim} high={t.short} />
      </Column>
      <Perforation />
      <AmountFields amounts={request.amounts} change={change} />
    </Slip>
  );
}

export function Contradictions({ request }: { request: CutRequest }): ReactNode {
  const t = useStrings(editorStrings);
  const language = useLanguage();
  return findContradictions(request).map((found) => {
    const text = 'zone' in found ? t[found.kind](say(found.zone, language)) : t[found.kind];
    return <Callout key={text} tone="warn" text={text} />;
  });
}

const styles = StyleSheet.create({
  level: { flexGrow: 1 },
  words: { flexShrink: 1, textAlign: 'right' },
  dial: { alignItems: 'center' },
  dialEnds: { width: '100%', maxWidth: 240, marginTop: -SPACE.l, pointerEvents: 'none' },
  heads: { paddingTop: SPACE.m },
  head: { height: 150, aspectRatio: HEAD_ASPECT },
  zones: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
  versus: { marginTop: -SPACE.xs, marginBottom: SPACE.xs },
});
