import { CODE_DIGITS } from '@salon/contract/auth';
import { isRefusal, isTemporary } from '@salon/contract/errors';
import { Email } from '@salon/contract/fields';
import type { Strings } from '@salon/frontend/strings';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import * as v from 'valibot';
import { useService } from '../../data/service';
import { errorText } from '../../strings/errors';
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
import { sendCode, signIn, useSession } from './session';

interface Challenge {
  id: string;
  email: string;
}

function failureText(t: Strings<typeof signInStrings>, error: unknown): string {
  if (isTemporary(error)) return t.unavailable;
  if (isRefusal(error, 'rate_limited'))
    return t.tooManyCodes(Math.ceil(Number(error.details?.retryAfterSeconds ?? 3600) / 60));
  return errorText(error);
}

function EmailStep({
  initial,
  onSent,
}: {
  initial: string;
  onSent: (challenge: Challenge) => void;
}): ReactNode {
  const t = useStrings(signInStrings);
  const offered = useService()?.signIn !== false;
  const [typed, setTyped] = useState(initial);
  const [invalid, setInvalid] = useState(false);
  const sending = useMutation({ mutationFn: sendCode, onSuccess: (id, email) => onSent({ id, email }) });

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
    </Screen>
  );
}

interface Props {
  /** Shown under the code's field, and mounted anew for each code. */
  CodeHelp: ComponentType<{ email: string; onUse: (code: string) => void }>;
}

function CodeStep({ first, onBack, CodeHelp }: Props & { first: Challenge; onBack: () => void }): ReactNode {
  const t = useStrings(signInStrings);
  const { email } = first;
  const [challengeId, setChallengeId] = useState(first.id);
  const [code, setCode] = useState('');
  const [short, setShort] = useState(false);
  const verifying = useMutation({ mutationFn: (digits: string) => signIn(challengeId, digits) });
  const resending = useMutation({
    mutationFn: () => sendCode(email),
    onSuccess(id) {
      setChallengeId(id);
      type('');
    },
  });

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

  const wrong = isRefusal(verifying.error, 'unauthenticated');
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
            error={short ? t.codeShort : wrong ? t.codeWrong : undefined}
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
      <CodeHelp key={challengeId} email={email} onUse={type} />
      <Inline wrap justify="space-between">
        <Link label={t.resend} onPress={() => resending.isPending || resending.mutate()} />
        <Link label={t.otherAddress} onPress={onBack} />
      </Inline>
    </Screen>
  );
}

export function SignInScreen({ CodeHelp }: Props): ReactNode {
  const { status } = useSession();
  const [challenge, setChallenge] = useState<Challenge>();
  const [lastEmail, setLastEmail] = useState('');

  useEffect(() => {
    if (status !== 'signed-in') return;
    if (router.canGoBack()) router.back();
    else router.replace('/me');
  }, [status]);

  if (!challenge) return <EmailStep initial={lastEmail} onSent={setChallenge} />;
  return (
    <CodeStep
      first={challenge}
      CodeHelp={CodeHelp}
      onBack={() => {
        setLastEmail(challenge.email);
        setChallenge(undefined);
      }}
    />
  );
}
