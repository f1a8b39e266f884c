import { CODE_DIGITS } from '@salon/contract/auth';
import { isRefusal } from '@salon/contract/errors';
import { useMutation } from '@tanstack/react-query';
import { type ComponentType, type ReactNode, useState } from 'react';
import { useStrings } from '../../strings/language';
import { signInStrings } from '../../strings/sign-in';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { Link } from '../../ui/Link';
import { Column, Inline } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Stub } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { answerChallenge, askForCode, type Challenge } from './challenge';
import { failureText } from './sign-in-failure';

/** Shown under the code's field, and mounted anew for each code. */
export type CodeHelp = ComponentType<{ email: string; onUse: (code: string) => void }>;

interface Props {
  challenge: Challenge;
  Help: CodeHelp;
  onBack: () => void;
}

export function CodeStep({ challenge, Help, onBack }: Props): ReactNode {
  const t = useStrings(signInStrings);
  const { email, ids } = challenge;
  const [code, setCode] = useState('');
  const [short, setShort] = useState(false);
  const verifying = useMutation({ mutationFn: (digits: string) => answerChallenge(challenge, digits) });
  const resending = useMutation({ mutationFn: () => askForCode(email), onSuccess: () => type('') });

  function type(text: string): void {
    setCode(text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_DIGITS));
    setShort(false);
    if (verifying.isError) verifying.reset();
  }

  function submit(): void {
    setShort(code.length < CODE_DIGITS);
    resending.reset();
    if (code.length === CODE_DIGITS && !verifying.isPending) verifying.mutate(code);
  }

  const refusal = isRefusal(verifying.error, 'unauthenticated') ? verifying.error : null;
  const reason = refusal?.details?.reason;
  const wrong =
    refusal && (reason === 'too_many_guesses' || reason === 'code_expired' ? t[reason] : t.codeWrong);
  const failure = resending.error ?? (wrong ? null : verifying.error);
  return (
    <Screen
      back={onBack}
      title={t.signIn}
      footer={<Button kind="primary" label={t.signIn} busy={verifying.isPending} onPress={submit} />}
    >
      <Stub
        tear={
          <TextField
            mono
            large
            label={t.code}
            value={code}
            onChangeText={type}
            onSubmitEditing={submit}
            hint={t.codeHint}
            error={short ? t.codeShort : (wrong ?? undefined)}
            inputMode="numeric"
            autoComplete="one-time-code"
            enterKeyHint="done"
            autoFocus
          />
        }
      >
        <Column gap="xs">
          <Text variant="small" color="inkSoft">
            {t.sentTo}
          </Text>
          <Text variant="strong">{email}</Text>
        </Column>
      </Stub>
      {failure && <Callout tone="danger" text={failureText(t, failure)} />}
      {resending.isSuccess && <Callout tone="good" text={t.resent} />}
      <Help key={ids.at(-1)} email={email} onUse={type} />
      <Inline wrap justify="space-between">
        <Link label={t.resend} onPress={() => resending.isPending || resending.mutate()} />
        <Link label={t.otherAddress} onPress={onBack} />
      </Inline>
    </Screen>
  );
}
