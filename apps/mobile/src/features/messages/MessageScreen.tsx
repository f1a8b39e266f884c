import { isRefusal } from '@salon/contract/errors';
import { MESSAGE_CHARACTERS, MESSAGES_A_DAY, sendMessage } from '@salon/contract/messages';
import { countCharacters } from '@salon/domain/text/characters';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { type ReactNode, useState } from 'react';
import { api } from '../../data/api';
import { askTwice } from '../../data/ask-twice';
import { useRequestKey } from '../../data/use-request-key';
import { commonStrings } from '../../strings/common';
import { errorText } from '../../strings/errors';
import { useStrings } from '../../strings/language';
import { messageStrings } from '../../strings/messages';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { confirmDiscard } from '../../ui/confirm-discard';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/layout';
import { goBack, Screen } from '../../ui/Screen';
import { Stub } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { SignInGate } from '../account/SignInGate';
import { useSession } from '../account/session';
import { useStore } from '../stores/use-stores';

export function MessageScreen(): ReactNode {
  const t = useStrings(messageStrings);
  const common = useStrings(commonStrings);
  const { code } = useLocalSearchParams<{ code: string }>();
  const store = useStore(code);
  const { user } = useSession();
  const keyFor = useRequestKey();
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const sending = useMutation({
    mutationFn: (text: string) =>
      askTwice(() => api(sendMessage, { params: { code }, body: { text }, idempotencyKey: keyFor(text) })),
  });

  if (sending.isSuccess && user)
    return (
      <Screen title={t.title} back>
        <EmptyState icon={MailCheck} title={t.sent} message={t.sentAdvice(user.email)}>
          <Button kind="primary" label={common.done} onPress={goBack} />
        </EmptyState>
      </Screen>
    );

  const text = typed.trim();
  const length = countCharacters(text);
  const tooLong = length > MESSAGE_CHARACTERS;

  function send(): void {
    setTried(true);
    if (text && !tooLong) sending.mutate(text);
  }

  async function leave(): Promise<void> {
    if (await confirmDiscard()) goBack();
  }

  const footer = user && (
    <>
      {sending.error && (
        <Callout
          tone="danger"
          text={
            isRefusal(sending.error, 'rate_limited') ? t.tooMany(MESSAGES_A_DAY) : errorText(sending.error)
          }
        />
      )}
      <Button kind="primary" label={t.send} busy={sending.isPending} onPress={send} />
    </>
  );
  return (
    <Screen title={t.title} back={text ? leave : true} footer={footer}>
      <SignInGate reason={t.signInReason}>
        <Stub
          tear={
            <TextField
              multiline
              label={t.message}
              hint={user && t.carriesAddress(user.email)}
              aside={`${length} / ${MESSAGE_CHARACTERS}`}
              error={tooLong ? t.tooLong(MESSAGE_CHARACTERS) : tried && !text ? t.empty : undefined}
              value={typed}
              onChangeText={setTyped}
            />
          }
        >
          <Column gap="xs">
            <Text variant="label" color="inkSoft">
              {t.to}
            </Text>
            <Text variant="strong">{store?.name ?? code}</Text>
          </Column>
        </Stub>
      </SignInGate>
    </Screen>
  );
}
