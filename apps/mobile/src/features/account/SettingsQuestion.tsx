import type { Settings } from '@salon/contract/me';
import type { ReactNode } from 'react';
import { useDeviceValue } from '../../data/device-value';
import { changeSettings, useSettings } from '../../data/settings';
import { commonStrings } from '../../strings/common';
import { useFormats } from '../../strings/format';
import { useStrings } from '../../strings/language';
import { meStrings } from '../../strings/me';
import { ageBandStrings, genderStrings, styleStrings } from '../../strings/profile';
import { reminderStrings } from '../../strings/reminder';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Rows } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { useAttempt } from '../../ui/use-attempt';
import { disputed, dropDisputed } from './disputes';

/** Each setting that is there, as its label and its value in words. */
function useDescribe(): (values: Partial<Settings>) => Map<string, string> {
  const t = useStrings(meStrings);
  const reminder = useStrings(reminderStrings);
  const genders = useStrings(genderStrings);
  const ageBands = useStrings(ageBandStrings);
  const styles = useStrings(styleStrings);
  const formats = useFormats();
  return ({ nickname, gender, ageBand, preferredStyle, stationName, cutIntervalDays, lastCutAt }) => {
    const described = [
      [t.nickname, nickname],
      [genders.label, gender && genders[gender]],
      [ageBands.label, ageBand && ageBands[ageBand]],
      [t.preferredStyle, preferredStyle && styles[preferredStyle]],
      [t.station, stationName],
      [reminder.interval, cutIntervalDays && reminder.days(cutIntervalDays)],
      [reminder.lastCut, lastCutAt && formats.date(Date.parse(lastCutAt))],
    ] as const;
    return new Map(described.flatMap(([label, words]) => (words ? [[label, words]] : [])));
  };
}

/** Asks which to keep, where the account and this device differed at sign-in. */
export function SettingsQuestion(): ReactNode {
  const t = useStrings(meStrings);
  const common = useStrings(commonStrings);
  const describe = useDescribe();
  const ours = useDeviceValue(disputed);
  const theirs = describe(useSettings());
  const saving = useAttempt();
  const differences = [...describe(ours)];
  if (differences.length === 0) return null;

  const keepAccounts = (): void => void saving.run(dropDisputed);
  return (
    <Sheet title={t.whichSettings} onClose={keepAccounts}>
      <Rows>
        {differences.map(([label, words]) => (
          <Row key={label} title={label}>
            <Text variant="small">{t.inAccount(theirs.get(label) ?? common.notSet)}</Text>
            <Text variant="small">{t.onDevice(words)}</Text>
          </Row>
        ))}
      </Rows>
      {saving.failed && <Callout tone="danger" text={common.notSaved} />}
      <Button kind="primary" label={t.keepAccounts} onPress={keepAccounts} />
      <Button
        label={t.useDevices}
        onPress={() => saving.run(() => changeSettings(ours).then(dropDisputed))}
      />
    </Sheet>
  );
}
