import { CUT_INTERVAL_DAYS, type CutHabit } from '@salon/domain/people/reminder';
import type { IsoDate } from '@salon/domain/time/calendar';
import { addDays, daysBetween } from '@salon/domain/time/dates';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { type ReactNode, useMemo } from 'react';
import { serverNow, useNow } from '../../data/clock';
import { deviceCalendar } from '../../device/local-calendar';
import { commonStrings } from '../../strings/common';
import { useFormats } from '../../strings/format';
import { useStrings } from '../../strings/language';
import { reminderStrings } from '../../strings/reminder';
import { Link } from '../../ui/Link';
import { Column } from '../../ui/layout';
import type { Option } from '../../ui/OptionSheet';
import { Select } from '../../ui/Select';
import { SettingsLink } from '../../ui/SettingsLink';
import { Toggle } from '../../ui/Toggle';
import { NOTIFIES_WHEN_CLOSED } from '../alerts/notifications';
import { requestAlertPermission, useAlertPermission } from '../alerts/permission';

const DAYS_OFFERED = 180;
const NOON = 12 * 60;
const { min, max } = CUT_INTERVAL_DAYS;

interface Props {
  habit: CutHabit;
  onChange: (changes: Partial<CutHabit>) => void;
  /** The server sends this reminder too, by push or mail. */
  pushed?: boolean;
}

function LastCutSelect({ habit, onChange }: Props): ReactNode {
  const t = useStrings(reminderStrings);
  const common = useStrings(commonStrings);
  const formats = useFormats();
  const today = deviceCalendar.dateAt(useNow(MINUTE_MS));
  const chosen = habit.lastCutAtMs === null ? null : deviceCalendar.dateAt(habit.lastCutAtMs);

  const options = useMemo((): Option<IsoDate | null>[] => {
    const dates = Array.from({ length: DAYS_OFFERED + 1 }, (_, daysAgo) => addDays(today, -daysAgo));
    if (chosen && !dates.includes(chosen)) dates.push(chosen);
    const labelled = dates.map((date) => ({
      value: date,
      label: date >= today ? t.today : t.dayAgo(formats.day(date), daysBetween(date, today)),
    }));
    return [{ value: null, label: common.notSet }, ...labelled];
  }, [today, chosen, t, common, formats]);

  function choose(date: IsoDate | null): void {
    onChange({
      lastCutAtMs: date === null ? null : Math.min(deviceCalendar.instantAt(date, NOON), serverNow()),
    });
  }

  return <Select label={t.lastCut} value={chosen} options={options} onChange={choose} />;
}

function ReminderToggle({ habit, onChange, pushed }: Props): ReactNode {
  const t = useStrings(reminderStrings);
  const permission = useAlertPermission();
  const ask = (): void => void requestAlertPermission().catch(console.warn);
  const needsPermission = permission === 'denied' || (permission === 'undetermined' && habit.reminderOn);
  const idle = habit.reminderOn && habit.lastCutAtMs === null;
  const usual = NOTIFIES_WHEN_CLOSED || pushed ? 'atTen' : 'inApp';
  return (
    <Column gap="none">
      <Toggle
        label={t.toggle}
        detail={needsPermission ? t.needsPermission : idle ? t.needsLastCut : t[usual]}
        value={habit.reminderOn}
        onChange={(reminderOn) => {
          onChange({ reminderOn });
          if (reminderOn) ask();
        }}
      />
      {needsPermission &&
        (permission === 'denied' ? <SettingsLink /> : <Link label={t.allow} onPress={ask} />)}
    </Column>
  );
}

/** One person's last cut, cut interval and reminder. */
export function ReminderFields(props: Props): ReactNode {
  const t = useStrings(reminderStrings);
  const intervals = useMemo(
    () =>
      Array.from({ length: max - min + 1 }, (_, at) => ({
        value: min + at,
        label: t.days(min + at),
      })),
    [t],
  );
  return (
    <Column>
      <LastCutSelect {...props} />
      <Select
        label={t.interval}
        value={props.habit.cutIntervalDays}
        options={intervals}
        onChange={(cutIntervalDays) => props.onChange({ cutIntervalDays })}
      />
      <ReminderToggle {...props} />
    </Column>
  );
}
