import type { ReactNode } from 'react';
import { SignInScreen } from '../features/account/SignInScreen';
import { DemoCode } from '../features/demo/DemoCode';

export default function SignIn(): ReactNode {
  return <SignInScreen CodeHelp={DemoCode} />;
}
