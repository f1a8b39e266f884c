import * as contract from '@salon/contract/tickets';
import { idempotent } from '../../db/idempotent.ts';
import { route } from '../../http/route.ts';
import type { Feature } from '../../runtime/feature.ts';
import { answerSurvey } from './answer-survey.ts';
import { answersData } from './personal-data.ts';

export const surveysFeature: Feature = {
  routes: [
    route(contract.answerSurvey, ({ deps, actor: { userId }, params: { id }, body, idempotencyKey: key }) =>
      deps.database.transaction((tx) =>
        idempotent(
          tx,
          { key, caller: { userId }, request: ['answer', id, body], nowMs: deps.clock.now() },
          () => answerSurvey(tx, deps, userId, id, body),
        ),
      ),
    ),
  ],
  personalData: answersData,
};
