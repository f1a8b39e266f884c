import { LANGUAGE_OPTIONS } from '@salon/domain/people/profile';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useChain } from '../../data/chain';
import { type Settings, useSettings } from '../../data/settings';
import { useInstallOffer } from '../../device/install';
import { offeredLanguages, useStrings } from '../../strings/language';
import { meStrings } from '../../strings/me';
import { Section } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Select } from '../../ui/Select';
import { Rows } from '../../ui/Slip';
import { SPACE } from '../../ui/theme';

export function DeviceSection({ onChange }: { onChange: (changes: Partial<Settings>) => void }): ReactNode {
  const t = useStrings(meStrings);
  const { language } = useSettings();
  const offered = offeredLanguages(useChain());
  const { install } = useInstallOffer();
  return (
    <Section title={t.device}>
      <Rows>
        <Row icon={Users} title={t.family} detail={t.familyDetail} href="/family" />
        <Row icon={ArrowLeftRight} title={t.transfer} detail={t.transferDetail} href="/transfer" />
        {install && <Row icon={SquarePlus} title={t.install} detail={t.installDetail} onPress={install} />}
        {offered.length > 1 && (
          <Select
            label={t.language}
            value={language}
            options={[{ value: null, label: t.deviceLanguage }, ...LANGUAGE_OPTIONS]}
            onChange={(chosen) => onChange({ language: chosen })}
            style={{ padding: SPACE.l }}
          />
        )}
      </Rows>
    </Section>
  );
}
