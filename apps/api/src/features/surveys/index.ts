import * as contract from '@salon/contract/tickets';
import type { Feature } from '../../http/feature.ts';
import { route } from '../../http/route.ts';
import { answerSurvey } from './answer-survey.ts';
import { answersData } from './personal-data.ts';

export const surveysFeature: Feature = {
  routes: [
    route(contract.answerSurvey, ({ deps, actor, params, body, idempotencyKey }) =>
      answerSurvey(deps, actor.userId, params.id, body, idempotencyKey),
    ),
  ],
  personalData: answersData,
};
