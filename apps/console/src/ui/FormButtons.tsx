import { Button, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { commonStrings } from '../strings/common.ts';
import { useStrings } from '../strings/language.ts';

interface FormButtonsProps {
  /** The submit button's label, where it is not "Save". */
  action?: string;
  busy: boolean;
  onCancel: () => void;
}

/** The foot of a form in a dialog. */
export function FormButtons({ action, busy, onCancel }: FormButtonsProps): ReactNode {
  const t = useStrings(commonStrings);
  return (
    <Group justify="end" gap="xs">
      <Button variant="default" onClick={onCancel}>
        {t.cancel}
      </Button>
      <Button type="submit" loading={busy}>
        {action ?? t.save}
      </Button>
    </Group>
  );
}
