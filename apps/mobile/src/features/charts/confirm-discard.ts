import { chartStrings } from '../../strings/charts';
import { translator } from '../../strings/translate';
import { confirm } from '../../ui/confirm';

export function confirmDiscard(): Promise<boolean> {
  const t = translator(chartStrings);
  return confirm({
    title: t('discardTitle'),
    confirmLabel: t('discard'),
    cancelLabel: t('keepEditing'),
    destructive: true,
  });
}
