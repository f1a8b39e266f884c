import type { Photo, PhotoView } from '@salon/domain/charts/chart';
import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import Smile from 'lucide-react-native/icons/smile';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useCallback, useState } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { editorStrings } from '../../../strings/chart-editor';
import { chartStrings } from '../../../strings/charts';
import { commonStrings } from '../../../strings/common';
import { useStrings } from '../../../strings/language';
import { Button } from '../../../ui/Button';
import { Callout } from '../../../ui/Callout';
import { confirm } from '../../../ui/confirm';
import { confirmDiscard } from '../../../ui/confirm-discard';
import { Inline } from '../../../ui/layout';
import { Row } from '../../../ui/Row';
import { goBack, Screen } from '../../../ui/Screen';
import { Rows } from '../../../ui/Slip';
import { SPACE } from '../../../ui/theme';
import { useAttempt } from '../../../ui/use-attempt';
import { StylistView } from '../card/StylistView';
import { deleteChart } from '../chart-changes';
import type { Draft } from '../chart-store';
import { PhotoArea } from '../photos/PhotoArea';
import { useTimeSince } from '../use-time-since';
import { ChartFields } from './ChartFields';
import { Contradictions, DialSlip, ZonesSlip } from './CutControls';
import { Extras } from './Extras';
import { useDraft } from './use-draft';

function MadeFromLast({ cutAtMs }: { cutAtMs: number }): ReactNode {
  const t = useStrings(editorStrings);
  return <Callout icon={Repeat} text={t.fromLast(useTimeSince(cutAtMs))} />;
}

export function ChartEditor({ opened }: { opened: Draft }): ReactNode {
  const t = useStrings(editorStrings);
  const shared = useStrings(chartStrings);
  const common = useStrings(commonStrings);
  const { chart, change, keep, isChanged, save, discard } = useDraft(opened);
  const writing = useAttempt();
  const [showing, setShowing] = useState(false);
  const [dragging, setDragging] = useState(false);
  const isSaved = opened.basedOnMs !== null;

  const changePhoto = useCallback(
    (view: PhotoView, photo: Photo | undefined) =>
      change(({ photos }) => ({ photos: { ...photos, [view]: photo } })),
    [change],
  );

  async function finish(work: () => Promise<unknown>): Promise<void> {
    if (await writing.run(work)) goBack();
  }

  async function leave(): Promise<void> {
    if (isChanged()) {
      if (!(await confirmDiscard())) return;
      await discard().catch(console.warn);
    }
    goBack();
  }

  async function remove(): Promise<void> {
    const question = {
      title: t.deleteTitle,
      message: t.deleteMessage,
      confirmLabel: common.delete,
      destructive: true,
    };
    if (await confirm(question)) await finish(() => keep().then(() => deleteChart(chart.id)));
  }

  /** Goes on from the saved chart, so changes are saved first. */
  async function goOnTo(path: string): Promise<void> {
    if (!isChanged() || (await writing.run(save))) router.replace(path);
  }

  return (
    <Screen
      title={isSaved ? t.editTitle : t.newTitle}
      back={leave}
      scroll={false}
      footer={
        <>
          {writing.failed && <Callout tone="danger" text={common.notSaved} />}
          <Inline align="stretch">
            <Button
              label={common.save}
              busy={writing.busy}
              onPress={() => finish(save)}
              style={styles.save}
            />
            <Button label={t.show} kind="primary" onPress={() => setShowing(true)} style={styles.show} />
          </Inline>
        </>
      }
    >
      <ScrollView
        scrollEnabled={!dragging || Platform.OS === 'web'}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {!isSaved && chart.previousCutAtMs !== null && <MadeFromLast cutAtMs={chart.previousCutAtMs} />}
        <PhotoArea photos={chart.photos} onChange={changePhoto} onLeaving={keep} />
        <DialSlip request={chart} change={change} onDragging={setDragging} />
        <ZonesSlip request={chart} change={change} onDragging={setDragging} />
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
  content: { paddingHorizontal: SPACE.l, paddingTop: SPACE.xs, paddingBottom: SPACE.xl, gap: SPACE.l },
  save: { flexGrow: 1 },
  show: { flexGrow: 2, flexShrink: 1 },
});
