import { Button, Stack, TextInput } from '@mantine/core';
import { CODE_DIGITS, requestCode, verifyCode } from '@salon/contract/auth';
import { isRefusal } from '@salon/contract/errors';
import { Email } from '@salon/contract/fields';
import { type ReactNode, useState } from 'react';
import * as v from 'valibot';
import { useService, useWrite } from '../../data/queries.ts';
import { switchSession } from '../../data/session.ts';
import { useLanguage, useStrings } from '../../strings/language.ts';
import { describeError } from '../../strings/refusals.ts';
import { signInStrings } from '../../strings/sign-in.ts';
import { Form } from '../../ui/Form.tsx';
import { Page } from '../../ui/Page.tsx';
import { DemoCode } from './DemoCode.tsx';
import { Doorway } from './Doorway.tsx';

interface Challenge {
  id: string;
  email: string;
}

export function SignIn(): ReactNode {
  const t = useStrings(signInStrings);
  const [email, setEmail] = useState('');
  const [challenge, setChallenge] = useState<Challenge>();
  return (
    <Doorway>
      <Page title={t.signIn} description={challenge ? t.codeSent(challenge.email) : t.intro}>
        {challenge ? (
          <CodeStep challenge={challenge} onBack={() => setChallenge(undefined)} />
        ) : (
          <EmailStep email={email} onEmail={setEmail} onSent={setChallenge} />
        )}
      </Page>
    </Doorway>
  );
}

interface EmailStepProps {
  email: string;
  onEmail: (email: string) => void;
  onSent: (challenge: Challenge) => void;
}

function EmailStep({ email, onEmail, onSent }: EmailStepProps): ReactNode {
  const t = useStrings(signInStrings);
  const language = useLanguage();
  const demo = useService()?.demo;
  const [problem, setProblem] = useState<string>();
  const send = useWrite(requestCode, {
    onSuccess: ({ challengeId }, { body }) => onSent({ id: challengeId, email: body.email }),
    onError: (error) =>
      setProblem(isRefusal(error, 'unavailable') ? t.unavailable : describeError(error, language)),
  });
  function submit(): void {
    const address = v.safeParse(Email, email.normalize('NFKC'));
    setProblem(address.success ? undefined : t.badEmail);
    if (address.success) send.mutate({ body: { email: address.output, language } });
  }
  return (
    <Form onSubmit={submit}>
      <TextInput
        label={t.email}
        description={demo && t.demoAdmin}
        type="email"
        autoComplete="email"
        autoFocus
        size="md"
        value={email}
        onChange={(event) => onEmail(event.currentTarget.value)}
        error={problem}
      />
      <Button type="submit" size="md" loading={send.isPending}>
        {t.sendCode}
      </Button>
    </Form>
  );
}

function CodeStep({ challenge, onBack }: { challenge: Challenge; onBack: () => void }): ReactNode {
  const t = useStrings(signInStrings);
  const language = useLanguage();
  const demo = useService()?.demo;
  const [code, setCode] = useState('');
  const [problem, setProblem] = useState<string>();
  const verify = useWrite(verifyCode, {
    onSuccess: ({ accessToken }) => switchSession(accessToken),
    onError: (error) =>
      setProblem(isRefusal(error, 'unauthenticated') ? t.wrongCode : describeError(error, language)),
  });
  function submit(): void {
    const digits = code.normalize('NFKC').replace(/\D/g, '');
    if (digits.length !== CODE_DIGITS) setProblem(t.shortCode(CODE_DIGITS));
    else verify.mutate({ body: { challengeId: challenge.id, code: digits, cookie: 'console' } });
  }
  return (
    <Form onSubmit={submit}>
      <TextInput
        label={t.code}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        size="md"
        styles={{ input: { fontFamily: 'var(--mantine-font-family-monospace)', letterSpacing: '0.3em' } }}
        value={code}
        onChange={(event) => setCode(event.currentTarget.value)}
        error={problem}
      />
      {demo && <DemoCode email={challenge.email} />}
      <Stack gap="xs">
        <Button type="submit" size="md" loading={verify.isPending}>
          {t.signIn}
        </Button>
        <Button variant="subtle" color="ink" onClick={onBack}>
          {t.startAgain}
        </Button>
      </Stack>
    </Form>
  );
}
