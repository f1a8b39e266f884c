import type { ReactNode } from 'react';
import { useStrings } from '../../strings/language.ts';
import { signInStrings } from '../../strings/sign-in.ts';
import { Page } from '../../ui/Page.tsx';
import { Doorway } from './Doorway.tsx';
import { SignOutButton } from './SignOutButton.tsx';

export function NotAnOperator(): ReactNode {
  const t = useStrings(signInStrings);
  return (
    <Doorway>
      <Page title={t.notAnOperator} description={t.askForInvitation}>
        <SignOutButton />
      </Page>
    </Doorway>
  );
}
