import type { Chart } from '@salon/domain/charts/chart';
import { cutAtMs } from '@salon/domain/charts/chart-repeat';
import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import Smile from 'lucide-react-native/icons/smile';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { editorStrings } from '../../../strings/chart-editor';
import { chartStrings } from '../../../strings/charts';
import { commonStrings } from '../../../strings/common';
import { useStrings } from '../../../strings/language';
import { Button } from '../../../ui/Button';
import { Callout } from '../../../ui/Callout';
import { confirm } from '../../../ui/confirm';
import { confirmDiscard } from '../../../ui/confirm-discard';
import { Column, Split } from '../../../ui/layout';
import { Row } from '../../../ui/Row';
import { goBack, Screen } from '../../../ui/Screen';
import { Rows } from '../../../ui/Slip';
import { Text } from '../../../ui/Text';
import { SPACE } from '../../../ui/theme';
import { useAttempt } from '../../../ui/use-attempt';
import { StylistView } from '../card/StylistView';
import { deleteChart } from '../chart-changes';
import { charts } from '../chart-store';
import { PhotoArea } from '../photos/PhotoArea';
import { usePhotoIntake } from '../photos/use-photo-intake';
import { useTimeSince } from '../use-time-since';
import { ChartFields } from './ChartFields';
import { Contradictions, CutSlip } from './CutControls';
import { Extras } from './Extras';
import type { OpenedDraft } from './open-draft';
import { useDraft } from './use-draft';

function MadeFrom({ chart, atMs }: { chart: Chart; atMs: number }): ReactNode {
  const t = useStrings(editorStrings);
  const since = useTimeSince(atMs);
  const cutSince = charts
    .contents()
    .records.some((other) => other.personId === chart.personId && cutAtMs(other) > atMs);
  return (
    <Text variant="caption" color="inkSoft">
      {cutSince ? t.fromEarlier(since) : t.fromLast(since)}
    </Text>
  );
}

export function ChartEditor({ opened }: { opened: OpenedDraft }): ReactNode {
  const t = useStrings(editorStrings);
  const shared = useStrings(chartStrings);
  const common = useStrings(commonStrings);
  const { chart, isSaved, isChanged, change, keep, save, discard } = useDraft(opened);
  const intake = usePhotoIntake((view, photo) =>
    change(({ photos }) => ({ photos: { ...photos, [view]: photo } })),
  );
  const writing = useAttempt();
  const [showing, setShowing] = useState(false);
  const [dragging, setDragging] = useState(false);
  const hasEdits = isChanged || intake.loading.length > 0;

  /** A picture that was waited for and did not come stops the save, so that its message is seen. */
  function saveAndLeave(): Promise<boolean> {
    return writing.run(async () => {
      if (!(await intake.settled())) return;
      await save();
      goBack();
    });
  }

  /** The stylist is waiting, so the card shows at once, even if the device cannot save. */
  function show(): void {
    setShowing(true);
    void writing.run(async () => {
      await save();
      await intake.settled();
      await save();
    });
  }

  async function leave(go: () => void): Promise<void> {
    if (hasEdits) {
      if (!(await confirmDiscard())) return;
      intake.abandon();
      await discard().catch(console.warn);
    }
    go();
  }

  async function remove(): Promise<void> {
    const question = {
      title: t.deleteTitle,
      message: t.deleteMessage,
      confirmLabel: common.delete,
      destructive: true,
    };
    if (!(await confirm(question))) return;
    intake.abandon();
    if (await writing.run(() => keep().then(() => deleteChart(chart.id)))) goBack();
  }

  const goOnTo = (path: string): Promise<void> => leave(() => router.replace(path));

  return (
    <Screen
      title={isSaved ? t.editTitle : t.newTitle}
      back={hasEdits ? () => leave(goBack) : true}
      scroll={false}
      footer={
        <>
          {writing.failed && <Callout tone="danger" text={common.notSaved} />}
          <Split shares={[2, 5]}>
            <Button label={common.save} busy={writing.busy} onPress={saveAndLeave} />
            <Button label={t.show} kind="primary" onPress={show} />
          </Split>
        </>
      }
    >
      <ScrollView
        scrollEnabled={!dragging || Platform.OS === 'web'}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {opened.overtaken && isChanged && <Callout tone="warn" text={t.overtaken} />}
        <Column gap="s">
          {!isSaved && chart.previousCutAtMs !== null && (
            <MadeFrom chart={chart} atMs={chart.previousCutAtMs} />
          )}
          <PhotoArea photos={chart.photos} intake={intake} onLeaving={keep} />
          <CutSlip request={chart} change={change} onDragging={setDragging} />
        </Column>
        <Contradictions request={chart} />
        <ChartFields
          title={chart.title}
          note={chart.note}
          stylistLanguage={chart.stylistLanguage}
          personId={chart.personId}
          createdAtMs={chart.createdAtMs}
          change={change}
        />
        <Extras details={chart.details} comforts={chart.comforts} change={change} />
        {isSaved && (
          <>
            <Rows>
              <Row
                title={shared.afterCut}
                icon={Smile}
                onPress={() => goOnTo(`/chart/${chart.id}?step=after-cut`)}
              />
              <Row
                title={shared.useAgain}
                icon={Repeat}
                onPress={() => goOnTo(`/chart/new?from=${chart.id}`)}
              />
            </Rows>
            <Button label={common.delete} kind="danger" icon={Trash2} onPress={remove} />
          </>
        )}
      </ScrollView>
      {showing && <StylistView chart={chart} onClose={() => setShowing(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.xl, gap: SPACE.l },
});
