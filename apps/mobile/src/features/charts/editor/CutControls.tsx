import { say } from '@salon/domain/charts/card-phrases';
import { sayZone } from '@salon/domain/charts/card-wording';
import { type Contradiction, findContradictions } from '@salon/domain/charts/cut-contradictions';
import { bandOf, type CutRequest, isKept, ZONES, type Zone } from '@salon/domain/charts/cut-request';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { editorStrings } from '../../../strings/chart-editor';
import { useLanguage, useStrings } from '../../../strings/language';
import { Callout } from '../../../ui/Callout';
import { Column, Inline, Split } from '../../../ui/layout';
import { Perforation, Slip } from '../../../ui/Slip';
import { Text } from '../../../ui/Text';
import { SPACE } from '../../../ui/theme';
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

function ZoneControl({ request, zone, change, onDragging }: Props & { zone: Zone }): ReactNode {
  const { name, instruction, versusLastTime } = sayZone(request, zone, useLanguage());
  return (
    <View>
      <Inline align="baseline" style={styles.reading}>
        <Text variant="small" bold aria-hidden>
          {name}
        </Text>
        <Text variant="label" color="inkSoft" aria-hidden>
          {request[zone]}
        </Text>
        <Inline wrap align="baseline" justify="flex-end" grow>
          {versusLastTime ? (
            <Text variant="caption" color="accent" bold>
              {versusLastTime}
            </Text>
          ) : null}
          <Text variant="small" color={isKept(request, zone) ? 'accent' : 'ink'} aria-hidden>
            {instruction}
          </Text>
        </Inline>
      </Inline>
      <Slider
        label={name}
        level={request[zone]}
        band={instruction}
        muted={request.amounts[zone] !== undefined}
        onDragging={onDragging}
        onChange={(level) =>
          change((chart) => ({
            [zone]: level,
            versusLastTime: { ...chart.versusLastTime, [zone]: undefined },
          }))
        }
      />
    </View>
  );
}

function Ends({ low, high }: { low: string; high: string }): ReactNode {
  return (
    <Inline gap="xs" justify="space-between">
      {[low, high].map((end) => (
        <Text key={end} variant="caption" color="inkSoft">
          {end}
        </Text>
      ))}
    </Inline>
  );
}

/** The dial, the head and the four sliders, close enough to be seen at once. */
export function CutSlip(props: Props): ReactNode {
  const { request, change, onDragging } = props;
  const t = useStrings(editorStrings);
  const language = useLanguage();
  const label = say('overall', language);
  const band = say(`dial${bandOf(request.dial)}`, language);
  return (
    <Slip bare>
      <View style={styles.overall}>
        <Split shares={[9, 8]}>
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
          <Column gap="xs">
            <Inline wrap gap="xs" justify="space-between" aria-hidden>
              <Text variant="small" bold>
                {label}
              </Text>
              <Text variant="small">{band}</Text>
            </Inline>
            <Inline gap="xs">
              <Head request={request} view="front" style={styles.head} />
              <Head request={request} view="side" style={styles.head} />
            </Inline>
          </Column>
        </Split>
      </View>
      <Perforation strong />
      <View style={styles.zones}>
        {ZONES.map((zone) => (
          <ZoneControl key={zone} zone={zone} {...props} />
        ))}
        <Ends low={t.trim} high={t.short} />
      </View>
      <Perforation />
      <AmountFields amounts={request.amounts} change={change} />
    </Slip>
  );
}

export function Contradictions({ request }: { request: CutRequest }): ReactNode {
  const t = useStrings(editorStrings);
  const language = useLanguage();

  function wordsFor(found: Contradiction): string {
    if (!('zone' in found)) return t[found.kind];
    const zone = say(found.zone, language);
    return 'detail' in found ? t[found.kind](zone, say(found.detail, language)) : t[found.kind](zone);
  }

  return findContradictions(request)
    .map(wordsFor)
    .map((text) => <Callout key={text} tone="warn" text={text} />);
}

const styles = StyleSheet.create({
  overall: { paddingHorizontal: SPACE.m, paddingVertical: 6 },
  dial: { alignItems: 'center' },
  dialEnds: { width: '100%', maxWidth: 180, marginTop: -SPACE.m, pointerEvents: 'none' },
  head: { flex: 1, height: 104 },
  zones: { paddingHorizontal: SPACE.m, paddingVertical: SPACE.s },
  // The words lie over the empty top of the slider's target.
  reading: { marginBottom: -SPACE.s, pointerEvents: 'none' },
});
