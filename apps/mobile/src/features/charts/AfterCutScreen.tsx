import { say } from '@salon/domain/charts/card-phrases';
import { sayZone } from '@salon/domain/charts/card-wording';
import { type Chart, type CutResult, type Photo, type PhotoView, VERDICTS } from '@salon/domain/charts/chart';
import { cutAtMs } from '@salon/domain/charts/chart-repeat';
import { ZONES } from '@salon/domain/charts/cut-request';
import { DAY_MS } from '@salon/domain/time/duration';
import { type ReactNode, useState } from 'react';
import { serverNow } from '../../data/clock';
import { useTable } from '../../data/record-table';
import { editorStrings } from '../../strings/chart-editor';
import { chartStrings } from '../../strings/charts';
import { commonStrings } from '../../strings/common';
import { useFormats } from '../../strings/format';
import { useLanguage, useStrings } from '../../strings/language';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { confirm } from '../../ui/confirm';
import { Column, Inline, Section } from '../../ui/layout';
import { goBack, Screen } from '../../ui/Screen';
import { Select } from '../../ui/Select';
import { Slip } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { useAttempt } from '../../ui/use-attempt';
import { ChartGone } from './ChartGone';
import { saveResult } from './chart-changes';
import { charts } from './chart-store';
import { noteCutDay } from './last-cut';
import { PhotoArea } from './photos/PhotoArea';
import { releasePhotos } from './photos/release-photos';
import { usePhotoIntake } from './photos/use-photo-intake';
import { Tile, Tiles } from './Tile';

const DAYS_OFFERED = 120;

function resultOf(chart: Chart): CutResult {
  return chart.result ?? { cutAtMs: cutAtMs(chart), verdicts: {}, photos: {}, updatedAtMs: 0 };
}

function CutDay({ atMs, onChange }: { atMs: number; onChange: (atMs: number) => void }): ReactNode {
  const t = useStrings(editorStrings);
  const { date } = useFormats();
  const [nowMs] = useState(serverNow);
  const recent = Array.from({ length: DAYS_OFFERED }, (_, daysAgo) => nowMs - daysAgo * DAY_MS);
  const byDay = new Map([...recent, atMs].map((value) => [date(value), value]));
  const options = [...byDay].map(([label, value]) => ({ label, value }));
  return <Select label={t.cutDay} value={atMs} options={options} onChange={onChange} />;
}

/** Each answer is stored as it is given. */
export function AfterCutScreen({ id }: { id: string }): ReactNode {
  const t = useStrings(editorStrings);
  const shared = useStrings(chartStrings);
  const common = useStrings(commonStrings);
  const language = useLanguage();
  const { loaded } = useTable(charts);
  const writing = useAttempt();
  const intake = usePhotoIntake(changePhoto);
  const chart = charts.find(id);
  if (!chart) return loaded && <ChartGone />;
  const { verdicts, photos } = resultOf(chart);

  function record(change: (result: CutResult) => Partial<CutResult>): void {
    void writing.run(async () => {
      const before = charts.find(id);
      await saveResult(id, (stored) => ({ ...resultOf(stored), ...change(resultOf(stored)) }));
      const after = charts.find(id);
      if (before && after) await noteCutDay(after.personId, cutAtMs(before), cutAtMs(after));
    });
  }

  /** A photo of a cut cannot be taken again, so none goes without a question. */
  async function changePhoto(view: PhotoView, photo: Photo | undefined): Promise<void> {
    const question = {
      title: photo ? t.replacePhotoTitle : t.removePhotoTitle,
      confirmLabel: photo ? t.replacePhoto : common.delete,
      destructive: true,
    };
    if (!charts.find(id)?.result?.photos[view] || (await confirm(question)))
      record((result) => ({ photos: { ...result.photos, [view]: photo } }));
    else if (photo) await releasePhotos([photo.file]);
  }

  return (
    <Screen
      title={shared.afterCut}
      back
      footer={
        <>
          {writing.failed && <Callout tone="danger" text={common.notSaved} />}
          <Button label={common.done} kind="primary" onPress={goBack} />
        </>
      }
    >
      <Text variant="small" color="inkSoft">
        {t.afterCutAdvice}
      </Text>
      <Slip>
        {ZONES.map((zone) => (
          <Column key={zone} gap="xs" role="group" aria-label={say(zone, language)}>
            <Inline justify="space-between">
              <Text variant="strong">{say(zone, language)}</Text>
              <Text variant="small" color="inkSoft">
                {sayZone(chart, zone, language).instruction}
              </Text>
            </Inline>
            <Tiles>
              {VERDICTS.map((verdict) => {
                const selected = verdicts[zone] === verdict;
                const next = selected ? undefined : verdict;
                return (
                  <Tile
                    key={verdict}
                    label={t[verdict]}
                    selected={selected}
                    onPress={() => record((result) => ({ verdicts: { ...result.verdicts, [zone]: next } }))}
                  />
                );
              })}
            </Tiles>
          </Column>
        ))}
      </Slip>
      <Section title={t.resultPhotos}>
        <PhotoArea ofResult photos={photos} intake={intake} />
      </Section>
      <CutDay atMs={cutAtMs(chart)} onChange={(atMs) => record(() => ({ cutAtMs: atMs }))} />
    </Screen>
  );
}
