import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { changeSettings } from '../../data/settings';
import { commonStrings } from '../../strings/common';
import { meStrings } from '../../strings/me';
import { useStrings } from '../../strings/translate';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SignInGate } from '../account/SignInGate';
import { AccountSection } from './AccountSection';
import { DeviceSection } from './DeviceSection';
import { NextCutStub } from './NextCutStub';
import { ProfileSection } from './ProfileSection';

/** Each change is saved as it is made, so there is no Save button. */
export function MeScreen(): ReactNode {
  const t = useStrings(commonStrings);
  const me = useStrings(meStrings);
  const { mutate: change, isError } = useMutation({ mutationFn: changeSettings });
  return (
    <Screen title={t('tabMe')} footer={isError && <Notice tone="danger" text={t('notSaved')} />}>
      <SignInGate reason={me('signInReason')} />
      <NextCutStub onChange={change} />
      <ProfileSection onChange={change} />
      <DeviceSection onChange={change} />
      <AccountSection />
    </Screen>
  );
}
