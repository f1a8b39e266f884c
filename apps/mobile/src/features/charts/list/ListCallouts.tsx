import { router, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { chartStore } from '../../../data/chart-store';
import { useDeviceValue } from '../../../data/device-value';
import { useTable } from '../../../data/record-table';
import { useInstallOffer } from '../../../device/install';
import { chartStrings } from '../../../strings/charts';
import { commonStrings } from '../../../strings/common';
import { useFormats } from '../../../strings/format';
import { useStrings } from '../../../strings/language';
import { Callout } from '../../../ui/Callout';
import { confirmDiscard } from '../../../ui/confirm-discard';
import { Link } from '../../../ui/Link';
import { Inline } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { family } from '../../family/family';
import { discardDraft } from '../chart-changes';
import { charts, type Draft, drafts } from '../chart-store';
import { erasureRisk } from '../erasure-risk';

export function DamageCallout(): ReactNode {
  const t = useStrings(chartStrings);
  const count = useTable(charts).unreadable + useTable(family).unreadable;
  if (chartStore.isDamaged()) return <Callout tone="danger" text={t.damagedStore} />;
  return count > 0 && <Callout tone="danger" text={t.damagedRecords(count)} />;
}

export function DraftCallouts(): ReactNode {
  const t = useStrings(chartStrings);
  const common = useStrings(commonStrings);
  const { date } = useFormats();
  const { records } = useTable(drafts);
  if (!useIsFocused()) return null;

  async function discard({ id }: Draft): Promise<void> {
    if (await confirmDiscard()) await discardDraft(id).catch(console.warn);
  }

  return records.map((draft) => (
    <Callout key={draft.id} text={t.unfinished}>
      <Text variant="caption" color="inkSoft">
        {draft.chart.title || date(draft.chart.createdAtMs)}
      </Text>
      <Inline gap="xl" wrap>
        <Link
          label={t.continue}
          onPress={() =>
            router.navigate(`/chart/${draft.basedOnMs === null ? 'new' : draft.chart.id}?draft=${draft.id}`)
          }
        />
        <Link label={common.discard} onPress={() => discard(draft)} />
      </Inline>
    </Callout>
  ));
}

export function ErasureCallout(): ReactNode {
  const t = useStrings(chartStrings);
  const { installed, install, byHand } = useInstallOffer();
  if (useDeviceValue(erasureRisk) !== 'untold') return null;
  return (
    <Callout tone="warn" text={byHand ? t.safariMayErase : t.mayErase}>
      {!installed && !install && (
        <Text variant="caption" color="inkSoft">
          {byHand ? t.moveFromSafari : t.installByHand}
        </Text>
      )}
      <Inline gap="xl" wrap>
        {install && <Link label={t.install} onPress={install} />}
        <Link label={t.export} href="/transfer" />
        <Link label={t.dismiss} onPress={() => erasureRisk.update(() => 'told').catch(console.warn)} />
      </Inline>
    </Callout>
  );
}

/** For an empty list, which may be a surprise just after installing. */
export function SafariCallout(): ReactNode {
  const t = useStrings(chartStrings);
  const { installed, startsEmpty } = useInstallOffer();
  if (!installed || !startsEmpty) return null;
  return (
    <Callout text={t.leftInSafari}>
      <Link label={t.transfer} href="/transfer" />
    </Callout>
  );
}
