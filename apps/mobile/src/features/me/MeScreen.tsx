import { LEGAL_PAGES } from '@salon/domain/chain/legal-pages';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { changeSettings } from '../../data/settings';
import { commonStrings } from '../../strings/common';
import { useStrings } from '../../strings/language';
import { meStrings } from '../../strings/me';
import { Callout } from '../../ui/Callout';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { PushOffer } from '../account/PushOffer';
import { SignInGate } from '../account/SignInGate';
import { ChainMark } from '../chain/ChainMark';
import { LegalLinks } from '../chain/LegalLinks';
import { useDraw } from '../stamps/use-draw';
import { AccountSection } from './AccountSection';
import { DeviceSection } from './DeviceSection';
import { NextCutStub } from './NextCutStub';
import { ProfileSection } from './ProfileSection';

/** Each change is saved as it is made, so there is no Save button. */
export function MeScreen(): ReactNode {
  const t = useStrings(commonStrings);
  const me = useStrings(meStrings);
  const draw = useDraw();
  const { mutate: change, isError } = useMutation({ mutationFn: changeSettings });
  return (
    <Screen title={t.tabMe} footer={isError && <Callout tone="danger" text={t.notSaved} />}>
      <SignInGate reason={me.signInReason} />
      <NextCutStub onChange={change} />
      <PushOffer />
      <ProfileSection onChange={change} />
      <DeviceSection onChange={change} />
      <AccountSection />
      <Column gap="none">
        <ChainMark />
        <LegalLinks pages={LEGAL_PAGES.filter((page) => page !== 'draw-rules' || draw)} />
      </Column>
    </Screen>
  );
}
