import { router } from 'expo-router';

/** Leaves a stacked screen for Survey home. One that was opened by its address is replaced, not left beneath. */
export function backToSurvey(): void {
  router.dismissTo('/survey');
}
