import type { FamilyMember } from '@salon/domain/charts/family';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { chartStrings } from '../../strings/charts';
import { commonStrings } from '../../strings/common';
import { familyStrings } from '../../strings/family';
import { useStrings } from '../../strings/language';
import { ageBandStrings } from '../../strings/profile';
import { Button, IconButton } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { confirm } from '../../ui/confirm';
import { EmptyState } from '../../ui/EmptyState';
import { Link } from '../../ui/Link';
import { Column, Inline } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Perforation, Slip } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { useAttempt } from '../../ui/use-attempt';
import { ReminderFields } from '../reminders/ReminderFields';
import { removeFamilyMember, updateFamilyMember, useFamily, useFamilyLoaded } from './family';
import { MemberSheet } from './MemberSheet';

function MemberSlip({ member }: { member: FamilyMember }): ReactNode {
  const t = useStrings(familyStrings);
  const common = useStrings(commonStrings);
  const ages = useStrings(ageBandStrings);
  const writing = useAttempt();
  const [editing, setEditing] = useState(false);
  const { id, name, ageBand } = member;

  async function remove(): Promise<void> {
    const question = {
      title: t.removeTitle(name),
      message: t.removeMessage,
      confirmLabel: t.remove,
      destructive: true,
    };
    if (await confirm(question)) await writing.run(() => removeFamilyMember(id));
  }

  return (
    <Slip role="group" aria-label={name}>
      <Inline gap="none">
        <Column gap="none" grow>
          <Text variant="heading" level={2}>
            {name}
          </Text>
          <Text variant="small" color="inkSoft">
            {ageBand ? ages[ageBand] : t.adult}
          </Text>
        </Column>
        <IconButton label={t.edit(name)} icon={Pencil} onPress={() => setEditing(true)} />
        <IconButton label={t.remove} icon={Trash2} onPress={remove} />
      </Inline>
      <Perforation />
      <ReminderFields
        habit={member}
        onChange={(changes) => writing.run(() => updateFamilyMember(id, () => changes))}
      />
      {writing.failed && <Callout tone="danger" text={common.notSaved} />}
      <Link label={t.newChart(name)} icon={Plus} href={`/chart/new?person=${id}`} />
      {editing && <MemberSheet member={member} onClose={() => setEditing(false)} />}
    </Slip>
  );
}

export function FamilyScreen(): ReactNode {
  const t = useStrings(familyStrings);
  const title = useStrings(chartStrings).family;
  const family = useFamily();
  const loaded = useFamilyLoaded();
  const [adding, setAdding] = useState(false);
  return (
    <Screen
      title={title}
      back
      footer={<Button label={t.add} kind="primary" icon={Plus} onPress={() => setAdding(true)} />}
    >
      {loaded && family.length === 0 ? (
        <EmptyState icon={Users} title={t.empty} message={t.advice} />
      ) : (
        <Text variant="small" color="inkSoft">
          {t.advice}
        </Text>
      )}
      {family.map((member) => (
        <MemberSlip key={member.id} member={member} />
      ))}
      {adding && <MemberSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
