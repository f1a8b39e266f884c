import { say } from '@salon/domain/charts/card-phrases';
import { finishingDetails, sayWarnings } from '@salon/domain/charts/card-wording';
import type { Photos } from '@salon/domain/charts/chart';
import type { CutRequest } from '@salon/domain/charts/cut-request';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, use } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Perforation } from '../../../ui/Slip';
import { RADIUS, useColors } from '../../../ui/theme';
import { CardPictures } from './CardPictures';
import { CardZones } from './CardZones';
import { CardTypeContext, Pair, Words } from './card-type';
import { TapToClose } from './TapToClose';
import { picturesHeight, useFittingScale } from './use-fitting-scale';

const MAX_NOTE_LINES = 4;

/** A note of many short lines would push the cut off the screen, so its breaks are then drawn as signs. */
function noteOnCard(note: string): string {
  const lines = note.trim().split(/\s*[\n\r\u2028\u2029]\s*/);
  return lines.length > MAX_NOTE_LINES ? lines.join('↵ ') : lines.join('\n');
}

function Warnings({ request }: { request: CutRequest }): ReactNode {
  const { stylist, scale } = use(CardTypeContext);
  const colors = useColors();
  const warnings = sayWarnings(request, stylist);
  if (warnings.length === 0) return null;
  return (
    <View
      testID="card-warnings"
      style={[styles.warnings, { backgroundColor: colors.accent, padding: 8 * scale, gap: 8 * scale }]}
    >
      <Icon icon={TriangleAlert} size={22 * scale} color="onAccent" />
      <View style={[styles.flow, styles.fill, { columnGap: 18 * scale, rowGap: 4 * scale }]}>
        {warnings.map((warning, index) => (
          <Pair
            key={warning}
            size="medium"
            color="onAccent"
            words={(language) => sayWarnings(request, language)[index] ?? ''}
          />
        ))}
      </View>
    </View>
  );
}

interface Props {
  request: CutRequest;
  photos: Photos;
  /** Left out on a handed-over card, which a stray touch must not close. */
  onTap?: () => void;
}

/** Warnings, then the zones, then the note. It scrolls only in a window smaller than any phone's. */
export function CutCard({ request, photos, onTap }: Props): ReactNode {
  const languages = use(CardTypeContext);
  const { scale, onLayout, pictures } = useFittingScale();
  const details = finishingDetails(request);
  const note = noteOnCard(request.note);
  return (
    <CardTypeContext value={{ ...languages, scale }}>
      <ScrollView
        testID="cut-card"
        tabIndex={0}
        bounces={false}
        onLayout={onLayout}
        style={styles.fill}
        contentContainerStyle={styles.grow}
      >
        <TapToClose onClose={onTap} style={[styles.grow, styles.card, { gap: 14 * scale - 4 }]}>
          <Warnings request={request} />
          <View ref={pictures} style={[styles.grow, { minHeight: picturesHeight(scale) }]}>
            <CardPictures request={request} photos={photos} />
          </View>
          <Perforation strong />
          <CardZones request={request} />
          {(details.length > 0 || note !== '') && <Perforation strong />}
          {details.length > 0 && (
            <View style={[styles.flow, { columnGap: 18 * scale, rowGap: 4 * scale }]}>
              {details.map((detail) => (
                <Pair key={detail} size="medium" words={(language) => say(detail, language)} />
              ))}
            </View>
          )}
          {note !== '' && <Words size="note">{note}</Words>}
        </TapToClose>
      </ScrollView>
    </CardTypeContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  card: { paddingHorizontal: 12, paddingVertical: 8 },
  warnings: { flexDirection: 'row', borderRadius: RADIUS },
  flow: { flexDirection: 'row', flexWrap: 'wrap' },
});
