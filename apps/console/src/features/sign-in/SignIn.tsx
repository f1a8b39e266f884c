import { Button, Stack, TextInput } from '@mantine/core';
import { useSessionStorage } from '@mantine/hooks';
import { CODE_DIGITS, type CodeRefusal, requestCode, verifyCode } from '@salon/contract/auth';
import { isRefusal } from '@salon/contract/errors';
import { Email } from '@salon/contract/fields';
import { getOperatorMe } from '@salon/contract/operators';
import { type ReactNode, useState } from 'react';
import * as v from 'valibot';
import { api } from '../../data/api.ts';
import { useService, useWrite } from '../../data/queries.ts';
import { switchSession } from '../../data/session.ts';
import { Unconfirmed } from '../../data/writer.ts';
import { useLanguage, useStrings } from '../../strings/language.ts';
import { describeError } from '../../strings/refusals.ts';
import { signInStrings } from '../../strings/sign-in.ts';
import { Form } from '../../ui/Form.tsx';
import { Page } from '../../ui/Page.tsx';
import { DemoCode } from './DemoCode.tsx';
import { Doorway } from './Doorway.tsx';

/** The server takes 20, and an older code has expired anyway. */
const KEPT_REQUESTS = 10;

interface Progress {
  email: string;
  /** This tab's requests for a code to that address, newest first. Any of their codes works. */
  challengeIds: string[];
  step: 'email' | 'code';
}

export function SignIn(): ReactNode {
  const t = useStrings(signInStrings);
  // A tablet may reload the page while its owner is away fetching the code.
  const [progress, setProgress, forget] = useSessionStorage<Progress>({
    key: 'salon-console-sign-in',
    defaultValue: { email: '', challengeIds: [], step: 'email' },
    getInitialValueInEffect: false,
  });
  const atCode = progress.step === 'code';

  function sent(email: string, challengeId: string): void {
    const earlier = email === progress.email ? progress.challengeIds : [];
    setProgress({ email, challengeIds: [challengeId, ...earlier].slice(0, KEPT_REQUESTS), step: 'code' });
  }

  return (
    <Doorway>
      <Page title={t.signIn} description={atCode ? t.codeSent(progress.email) : t.intro}>
        {atCode ? (
          <CodeStep
            {...progress}
            onBack={() => setProgress({ ...progress, step: 'email' })}
            onDone={forget}
          />
        ) : (
          <EmailStep lastEmail={progress.email} onSent={sent} />
        )}
      </Page>
    </Doorway>
  );
}

interface EmailStepProps {
  lastEmail: string;
  onSent: (email: string, challengeId: string) => void;
}

function EmailStep({ lastEmail, onSent }: EmailStepProps): ReactNode {
  const [email, setEmail] = useState(lastEmail);
  const t = useStrings(signInStrings);
  const language = useLanguage();
  const demo = useService()?.demo;
  const [problem, setProblem] = useState<string>();
  const send = useWrite(requestCode, {
    onSuccess: ({ challengeId }, { body }) => onSent(body.email, challengeId),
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
        onChange={(event) => setEmail(event.currentTarget.value)}
        error={problem}
      />
      <Button type="submit" size="md" loading={send.isPending}>
        {t.sendCode}
      </Button>
    </Form>
  );
}

interface CodeStepProps extends Progress {
  onBack: () => void;
  onDone: () => void;
}

function CodeStep({ email, challengeIds, onBack, onDone }: CodeStepProps): ReactNode {
  const t = useStrings(signInStrings);
  const language = useLanguage();
  const demo = useService()?.demo;
  const [code, setCode] = useState('');
  const [problem, setProblem] = useState<string>();
  const verify = useWrite(verifyCode, {
    onSuccess: ({ accessToken }) => {
      onDone();
      void switchSession(accessToken);
    },
    onError: async (error) => {
      // The code may have been taken, and the cookie set, though the rest of the reply was lost.
      if (error instanceof Unconfirmed && (await api(getOperatorMe).then(Boolean, () => false))) {
        onDone();
        return switchSession(null);
      }
      const reason =
        isRefusal(error, 'unauthenticated') && (error.details?.reason as CodeRefusal | undefined);
      setProblem(reason ? t[reason] : describeError(error, language));
    },
  });
  function submit(): void {
    const digits = code.normalize('NFKC').replace(/\D/g, '');
    const [challengeId = '', ...earlierChallengeIds] = challengeIds;
    if (digits.length !== CODE_DIGITS) setProblem(t.shortCode(CODE_DIGITS));
    else verify.mutate({ body: { challengeId, earlierChallengeIds, code: digits, cookie: 'console' } });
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
      {demo && <DemoCode email={email} />}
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
