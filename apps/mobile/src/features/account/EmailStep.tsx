import { Email } from '@salon/contract/fields';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import * as v from 'valibot';
import { useService } from '../../data/service';
import { useStrings } from '../../strings/language';
import { signInStrings } from '../../strings/sign-in';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { Screen } from '../../ui/Screen';
import { Stub } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { ChainMark } from '../chain/ChainMark';
import { LegalLinks } from '../chain/LegalLinks';
import { askForCode } from './challenge';
import { failureText } from './sign-in-failure';

export function EmailStep({ initial }: { initial: string }): ReactNode {
  const t = useStrings(signInStrings);
  const offered = useService()?.signIn !== false;
  const [typed, setTyped] = useState(initial);
  const [invalid, setInvalid] = useState(false);
  const sending = useMutation({ mutationFn: askForCode });

  function submit(): void {
    // A Japanese keyboard types full-width letters.
    const email = v.safeParse(Email, typed.normalize('NFKC'));
    setInvalid(!email.success);
    if (email.success && !sending.isPending) sending.mutate(email.output);
  }

  return (
    <Screen
      back
      title={t.signIn}
      footer={<Button kind="primary" label={t.sendCode} busy={sending.isPending} onPress={submit} />}
    >
      <Stub
        tear={
          <TextField
            label={t.email}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={submit}
            error={invalid ? t.emailInvalid : undefined}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            autoFocus
          />
        }
      >
        <ChainMark />
        <Text>{t.intro}</Text>
      </Stub>
      {sending.error ? (
        <Callout tone="danger" text={failureText(t, sending.error)} />
      ) : (
        !offered && <Callout tone="warn" text={t.unavailable} />
      )}
      <Text variant="small" color="inkSoft">
        {t.chartsStay}
      </Text>
      <LegalLinks pages={['privacy', 'terms', 'support']} />
    </Screen>
  );
}
