import { type CutHabit, dueDate } from '@salon/domain/people/reminder';
import { daysBetween } from '@salon/domain/time/dates';
import { MINUTE_MS } from '@salon/domain/time/duration';
import type { ReactNode } from 'react';
import { useNow } from '../../data/clock';
import { type Settings, useSettings } from '../../data/settings';
import { deviceCalendar } from '../../device/local-calendar';
import { useFormats } from '../../strings/format';
import { useStrings } from '../../strings/language';
import { reminderStrings } from '../../strings/reminder';
import { Link } from '../../ui/Link';
import { Column, Inline } from '../../ui/layout';
import { Stub } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { useSession } from '../account/session';
import { ReminderFields } from '../reminders/ReminderFields';
import { ownHabit } from '../reminders/schedule-reminders';

/** Sets the number large, wherever the language puts it. */
function Figure({ words }: { words: string }): ReactNode {
  const [, before, number, after] = /^(\D*)(\d*)(.*)$/.exec(words) ?? [];
  return (
    <Inline align="baseline" gap="xs" wrap accessible>
      {before ? <Text variant={number ? 'strong' : 'title'}>{before}</Text> : null}
      {number ? <Text variant="number">{number}</Text> : null}
      {after ? <Text variant="strong">{after}</Text> : null}
    </Inline>
  );
}

function Countdown({ habit }: { habit: CutHabit }): ReactNode {
  const t = useStrings(reminderStrings);
  const formats = useFormats();
  const today = deviceCalendar.dateAt(useNow(MINUTE_MS));
  const dueOn = dueDate(habit, deviceCalendar);
  const days = dueOn === null ? null : daysBetween(today, dueOn);
  return (
    <Column gap="xs">
      <Inline justify="space-between" wrap>
        <Text variant="label" color="inkSoft" level={2}>
          {t.nextCut}
        </Text>
        {dueOn && <Text variant="label">{formats.day(dueOn)}</Text>}
      </Inline>
      {days === null ? (
        <Text variant="small" color="inkSoft">
          {t.unknown}
        </Text>
      ) : (
        <Figure
          words={days === 0 ? t.today : days > 0 ? t.daysToGo(Math.abs(days)) : t.daysOver(Math.abs(days))}
        />
      )}
      {days !== null && days <= 0 && <Link label={t.findQuietTime} href="/forecast" />}
    </Column>
  );
}

export function NextCutStub({ onChange }: { onChange: (changes: Partial<Settings>) => void }): ReactNode {
  const signedIn = useSession().status === 'signed-in';
  const habit = ownHabit(useSettings());

  function change({ lastCutAtMs, ...rest }: Partial<CutHabit>): void {
    if (lastCutAtMs === undefined) onChange(rest);
    else onChange({ ...rest, lastCutAt: lastCutAtMs === null ? null : new Date(lastCutAtMs).toISOString() });
  }

  return (
    <Stub tear={<ReminderFields habit={habit} onChange={change} pushed={signedIn} />}>
      <Countdown habit={habit} />
    </Stub>
  );
}
