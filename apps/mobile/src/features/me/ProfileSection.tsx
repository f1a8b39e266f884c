import { NICKNAME_MAX_CHARACTERS } from '@salon/contract/me';
import { AGE_BANDS, GENDERS, STYLES } from '@salon/domain/people/profile';
import TrainFront from 'lucide-react-native/icons/train-front';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useService } from '../../data/service';
import { type Settings, useSettings } from '../../data/settings';
import { commonStrings } from '../../strings/common';
import { useStrings } from '../../strings/language';
import { meStrings } from '../../strings/me';
import { ageBandStrings, genderStrings, styleStrings } from '../../strings/profile';
import { IconButton } from '../../ui/Button';
import { Column, Inline, Section, Split } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Select } from '../../ui/Select';
import { Rows } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { SPACE } from '../../ui/theme';

interface Props {
  onChange: (changes: Partial<Settings>) => void;
}

/** Saves each letter. While it has the focus it shows its own copy, which a slow save cannot set back. */
function NicknameField({ onChange }: Props): ReactNode {
  const t = useStrings(meStrings);
  const { nickname } = useSettings();
  const [typed, setTyped] = useState<string>();
  return (
    <TextField
      label={t.nickname}
      value={typed ?? nickname ?? ''}
      maxCharacters={NICKNAME_MAX_CHARACTERS}
      onChangeText={(text) => {
        setTyped(text);
        onChange({ nickname: text.trim() || null });
      }}
      onBlur={() => setTyped(undefined)}
      autoComplete="nickname"
      enterKeyHint="done"
    />
  );
}

export function ProfileSection({ onChange }: Props): ReactNode {
  const t = useStrings(meStrings);
  const common = useStrings(commonStrings);
  const genders = useStrings(genderStrings);
  const ageBands = useStrings(ageBandStrings);
  const styles = useStrings(styleStrings);
  const settings = useSettings();
  const stationSearch = useService()?.stationSearch !== false;
  const notSet = { value: null, label: common.notSet };
  return (
    <Section title={t.profile}>
      <Rows>
        <Column style={{ padding: SPACE.l }}>
          <NicknameField onChange={onChange} />
          <Select
            label={genders.label}
            value={settings.gender}
            options={GENDERS.map((value) => ({ value, label: genders[value] }))}
            onChange={(gender) => onChange({ gender })}
          />
          <Split align="flex-end">
            <Select
              label={ageBands.label}
              value={settings.ageBand}
              options={[notSet, ...AGE_BANDS.map((value) => ({ value, label: ageBands[value] }))]}
              onChange={(ageBand) => onChange({ ageBand })}
            />
            <Select
              label={t.preferredStyle}
              value={settings.preferredStyle}
              options={[notSet, ...STYLES.map((value) => ({ value, label: styles[value] }))]}
              onChange={(preferredStyle) => onChange({ preferredStyle })}
            />
          </Split>
          <Text variant="caption" color="inkSoft">
            {t.profileUse}
          </Text>
        </Column>
        {(stationSearch || settings.stationName !== null) && (
          <Inline gap="none">
            <Column grow>
              <Row
                icon={TrainFront}
                title={t.station}
                detail={settings.stationName ?? common.notSet}
                href="/station"
              />
            </Column>
            {settings.stationName !== null && (
              <IconButton
                label={t.clearStation}
                icon={X}
                onPress={() => onChange({ stationName: null, stationLat: null, stationLon: null })}
                style={{ marginRight: SPACE.xs }}
              />
            )}
          </Inline>
        )}
      </Rows>
    </Section>
  );
}
