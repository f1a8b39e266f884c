import { isRefusal, Unreachable } from '@salon/contract/errors';
import { deleteMe, exportMe } from '@salon/contract/me';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { api } from '../../data/api';
import { askTwice } from '../../data/ask-twice';
import { offerFile } from '../../device/files';
import { errorText } from '../../strings/errors';
import { useStrings } from '../../strings/language';
import { meStrings } from '../../strings/me';
import { Callout } from '../../ui/Callout';
import { confirm } from '../../ui/confirm';
import { Section } from '../../ui/layout';
import { Row } from '../../ui/Row';
import { Rows } from '../../ui/Slip';
import { useColors } from '../../ui/theme';
import { signOut, useSession } from '../account/session';

async function download(): Promise<void> {
  const data = await api(exportMe);
  await offerFile('salon-my-data.json', 'application/json', JSON.stringify(data, null, 2));
}

async function deleteAccount(): Promise<void> {
  await askTwice(() => api(deleteMe)).catch((error: unknown) => {
    // The first request deleted it, and its reply was lost.
    if (!isRefusal(error, 'unauthenticated') || error.details?.reason !== 'account_deleted') throw error;
  });
  await signOut();
}

export function AccountSection(): ReactNode {
  const t = useStrings(meStrings);
  const colors = useColors();
  const { user } = useSession();
  const {
    mutate,
    variables: running,
    isPending,
    isSuccess,
    error,
  } = useMutation({
    mutationFn: (action: () => Promise<void>) => action(),
  });
  const spinnerFor = (action: () => Promise<void>): ReactNode =>
    isPending && running === action && <ActivityIndicator aria-hidden color={colors.inkSoft} />;

  async function askToSignOut(): Promise<void> {
    const question = { title: t.signOutTitle, message: t.signOutMessage, confirmLabel: t.signOut };
    if (await confirm(question)) mutate(signOut);
  }

  async function askToDelete(): Promise<void> {
    const question = {
      title: t.deleteTitle,
      message: t.deleteMessage,
      confirmLabel: t.deleteAccount,
    };
    if (await confirm({ ...question, destructive: true })) mutate(deleteAccount);
  }

  const unanswered = running === deleteAccount && error instanceof Unreachable;
  // After a deletion with no answer, it is the server's refusal of the next request that ends the session.
  const deleted = running === deleteAccount && (isSuccess || unanswered);
  if (!user) return deleted && <Callout tone="good" text={t.deleted} />;
  return (
    <Section title={t.account}>
      {error && <Callout tone="danger" text={unanswered ? t.deleteUnsure : errorText(error)} />}
      <Rows>
        <Row icon={UserRound} title={t.signedInAs} detail={user.email} />
        <Row
          icon={Download}
          title={t.download}
          trailing={spinnerFor(download)}
          onPress={() => isPending || mutate(download)}
        />
        <Row icon={LogOut} title={t.signOut} trailing={false} onPress={askToSignOut} />
        <Row
          icon={Trash}
          color="danger"
          title={t.deleteAccount}
          trailing={spinnerFor(deleteAccount)}
          onPress={askToDelete}
        />
      </Rows>
    </Section>
  );
}
