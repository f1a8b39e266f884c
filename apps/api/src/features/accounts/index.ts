import { refreshSession, requestCode, signOut, verifyCode } from '@salon/contract/auth';
import { deleteMe, exportMe, forgetPushToken, getMe, updateMe } from '@salon/contract/me';
import { eq } from 'drizzle-orm';
import { clientAddress } from '../../http/client-address.ts';
import type { Feature, PersonalData } from '../../http/feature.ts';
import { route } from '../../http/route.ts';
import { authenticateCustomer } from './authenticate.ts';
import { retryErasures } from './erasures.ts';
import { deleteAccount, exportAccount } from './personal-data.ts';
import { changeProfile, readProfile } from './profile.ts';
import { dropPushToken } from './push-token.ts';
import { redeemCode } from './redeem-code.ts';
import { users } from './schema.ts';
import { forgetOldCodes, sendCode } from './send-code.ts';
import { tokenKeeper } from './session-cookie.ts';
import { closeSession, endSession, forgetOldSessions, renewSession } from './sessions.ts';

/** Export and deletion reach into every feature, of which this is one. */
export function accountsFeature(everyFeature: () => readonly Feature[]): Feature {
  const shares = (): PersonalData[] => everyFeature().flatMap((feature) => feature.personalData ?? []);
  return {
    authenticators: { customer: authenticateCustomer },
    routes: [
      route(requestCode, ({ deps, body, c }) =>
        sendCode(deps, { ...body, clientAddress: clientAddress(deps, c) }),
      ),
      route(verifyCode, async ({ deps, body, c }) => {
        const keeper = tokenKeeper(c, deps.config.publicUrl, body);
        const tokens = await redeemCode(deps, [body.challengeId, ...body.earlierChallengeIds], body.code);
        // Once its cookie is replaced, nothing could sign the earlier session out.
        if (keeper.refreshToken) await closeSession(deps, keeper.refreshToken);
        return keeper.handOver(tokens);
      }),
      route(refreshSession, async ({ deps, body, c }) => {
        const keeper = tokenKeeper(c, deps.config.publicUrl, body);
        return keeper.handOver(await renewSession(deps, keeper.refreshToken));
      }),
      route(signOut, ({ deps, body, c }) => {
        const keeper = tokenKeeper(c, deps.config.publicUrl, body);
        // Also when the provider is down: a shared computer must not stay signed in.
        keeper.clear();
        return endSession(deps, { refreshToken: keeper.refreshToken, pushToken: body.pushToken });
      }),
      route(getMe, ({ deps, actor }) => readProfile(deps.db, actor.userId)),
      route(updateMe, ({ deps, actor, body }) => changeProfile(deps, actor.userId, body)),
      route(forgetPushToken, ({ deps, actor, body }) =>
        dropPushToken(deps.db, eq(users.id, actor.userId), eq(users.pushToken, body.pushToken)),
      ),
      route(deleteMe, ({ deps, actor }) => deleteAccount(deps, shares(), actor.userId)),
      route(exportMe, ({ deps, actor }) => exportAccount(deps, shares(), actor.userId)),
    ],
    jobs: [
      {
        name: 'forget-old-sign-ins',
        cron: '27 * * * *',
        run: (deps) => Promise.all([forgetOldCodes(deps), forgetOldSessions(deps)]),
      },
      { name: 'retry-erasures', cron: '*/5 * * * *', run: retryErasures },
    ],
  };
}
