import { goTo } from '../../ui/link-props';

export function backToSurvey(): void {
  goTo('/survey');
}
