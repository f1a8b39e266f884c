import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import { type ReactNode, useState } from 'react';
import { useTable } from '../../../data/record-table';
import { pickFile } from '../../../device/files';
import { transferStrings } from '../../../strings/chart-transfer';
import { chartStrings } from '../../../strings/charts';
import { commonStrings } from '../../../strings/common';
import { useStrings } from '../../../strings/language';
import { Button } from '../../../ui/Button';
import { Callout } from '../../../ui/Callout';
import { Section } from '../../../ui/layout';
import { Screen } from '../../../ui/Screen';
import { Slip } from '../../../ui/Slip';
import { Text } from '../../../ui/Text';
import { useAttempt } from '../../../ui/use-attempt';
import { family } from '../../family/family';
import { charts } from '../chart-store';
import { exportCharts, importCharts } from './transfer';

function ExportSection(): ReactNode {
  const t = useStrings(transferStrings);
  const shared = useStrings(chartStrings);
  const count = useTable(charts).records.length;
  const members = useTable(family).records.length;
  const exporting = useAttempt();
  const [fits, setFits] = useState(true);
  return (
    <Section title={t.exportTitle}>
      <Slip>
        <Text variant="figure">{t.count(count)}</Text>
        <Text variant="small" color="inkSoft">
          {t.exportAdvice}
        </Text>
        <Button
          label={shared.export}
          icon={Upload}
          kind="primary"
          disabled={count + members === 0}
          busy={exporting.busy}
          onPress={() => exporting.run(async () => setFits(await exportCharts()))}
        />
      </Slip>
      {(exporting.failed || !fits) && (
        <Callout tone="danger" text={fits ? t.exportFailed : t.exportTooLarge} />
      )}
    </Section>
  );
}

function ImportSection(): ReactNode {
  const t = useStrings(transferStrings);
  const common = useStrings(commonStrings);
  const importing = useAttempt();
  const [outcome, setOutcome] = useState<Awaited<ReturnType<typeof importCharts>>>();

  async function choose(): Promise<void> {
    const file = await pickFile();
    if (!file) return;
    setOutcome(undefined);
    await importing.run(async () => setOutcome(await importCharts(file)));
  }

  return (
    <Section title={t.importTitle}>
      <Slip>
        <Text variant="small" color="inkSoft">
          {t.importAdvice}
        </Text>
        <Button label={t.import} icon={Download} busy={importing.busy} onPress={choose} />
      </Slip>
      {importing.failed && <Callout tone="danger" text={common.notSaved} />}
      {outcome && 'problem' in outcome && <Callout tone="danger" text={t[outcome.problem]} />}
      {outcome && 'charts' in outcome && (
        <Callout
          tone="good"
          text={
            outcome.charts + outcome.people > 0 ? t.imported(outcome.charts, outcome.people) : t.nothingNew
          }
        />
      )}
    </Section>
  );
}

export function TransferScreen(): ReactNode {
  const t = useStrings(chartStrings);
  return (
    <Screen title={t.transfer} back>
      <ExportSection />
      <ImportSection />
    </Screen>
  );
}
