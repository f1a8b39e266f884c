import type { CardLanguage } from '@salon/domain/charts/card-languages';
import { say } from '@salon/domain/charts/card-phrases';
import { sayZone } from '@salon/domain/charts/card-wording';
import { bandOf, type CutRequest, isKept, ZONES, type Zone } from '@salon/domain/charts/cut-request';
import { type ReactNode, use } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { BandBar } from '../BandBar';
import { DialFace } from '../DialFace';
import { CardTypeContext, Pair, Words } from './card-type';

function meter(name: string, level: number, words: string): ViewProps {
  return {
    role: 'progressbar',
    accessible: true,
    'aria-label': name,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': level,
    'aria-valuetext': words,
  };
}

/** Room for each language's widest name. Three square characters take less. */
const NAME_WIDTHS: Partial<Record<CardLanguage, number>> = { en: 96, es: 122 };

function Name({ phrase }: { phrase: Zone | 'overall' }): ReactNode {
  const { stylist, scale } = use(CardTypeContext);
  const width = (NAME_WIDTHS[stylist] ?? 84) * scale;
  return (
    <Pair
      size="large"
      words={(language) => say(phrase, language)}
      style={{ minWidth: width, flexShrink: 0 }}
    />
  );
}

function ZoneRow({ request, zone }: { request: CutRequest; zone: Zone }): ReactNode {
  const { stylist, customer, scale } = use(CardTypeContext);
  const theirs = sayZone(request, zone, stylist);
  const mine = sayZone(request, zone, customer);
  const kept = isKept(request, zone);
  // How much of a cut a length is depends on the hair, so no bar could agree with it.
  const hasBar = kept || !request.amounts[zone];
  const level = kept ? 0 : request[zone];
  return (
    <View style={styles.row}>
      <Name phrase={zone} />
      <View style={[styles.value, { gap: 3 * scale }]}>
        <View>
          <View style={styles.instruction}>
            <Words size="large" language={stylist} color={kept ? 'accent' : 'ink'}>
              {theirs.instruction}
            </Words>
            {theirs.versusLastTime ? (
              <Words size="small" language={stylist} color="accent" style={styles.versus}>
                {theirs.versusLastTime}
              </Words>
            ) : null}
          </View>
          {stylist !== customer && (
            <Words size="small" language={customer} color="inkSoft">
              {[mine.instruction, mine.versusLastTime].filter(Boolean).join(' · ')}
            </Words>
          )}
        </View>
        {hasBar && (
          <View {...meter(mine.name, level, mine.instruction)}>
            <BandBar level={level} height={Math.round(8 * scale)} />
          </View>
        )}
      </View>
    </View>
  );
}

/** The dial and the four bars. */
export function CardZones({ request }: { request: CutRequest }): ReactNode {
  const { customer, scale } = use(CardTypeContext);
  const band = `dial${bandOf(request.dial)}` as const;
  return (
    <View style={{ gap: 22 * scale - 10, paddingBottom: 10 * scale - 6 }}>
      <View style={[styles.row, styles.overall]}>
        <Name phrase="overall" />
        <Pair size="large" words={(language) => say(band, language)} style={styles.value} />
        <View {...meter(say('overall', customer), request.dial, say(band, customer))}>
          <DialFace level={request.dial} size={Math.round(54 * scale)} small />
        </View>
      </View>
      {ZONES.map((zone) => (
        <ZoneRow key={zone} request={request} zone={zone} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  overall: { alignItems: 'center' },
  value: { flex: 1 },
  instruction: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  versus: { fontWeight: '700' },
});
