import { Button, Group, Modal, type ModalProps, Stack } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { type ReactNode, useEffect, useState } from 'react';
import { useBlocker } from 'react-router';
import { commonStrings } from '../strings/common.ts';
import { useStrings } from '../strings/language.ts';
import { dismissDone } from './notify.ts';

/** A modal that is open while it is rendered. A stray tap outside loses nothing typed in it. */
export function Dialog(props: Omit<ModalProps, 'opened'> & { title: string }): ReactNode {
  const t = useStrings(commonStrings);
  return (
    <Modal
      opened
      centered
      closeOnClickOutside={false}
      closeButtonProps={{ 'aria-label': t.close }}
      {...props}
    />
  );
}

interface ConfirmProps {
  title: string;
  /** The button that goes ahead, named for what it does. */
  action: string;
  danger?: boolean;
  busy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function Confirm({
  title,
  action,
  danger,
  busy,
  onConfirm,
  onClose,
  children,
}: ConfirmProps): ReactNode {
  const t = useStrings(commonStrings);
  return (
    <Dialog title={title} onClose={onClose}>
      <Stack>
        {children}
        <Group justify="end" gap="xs">
          <Button variant="default" onClick={onClose} data-autofocus>
            {t.cancel}
          </Button>
          <Button color={danger ? 'danger' : undefined} loading={busy} onClick={onConfirm}>
            {action}
          </Button>
        </Group>
      </Stack>
    </Dialog>
  );
}

interface DiscardProps {
  onDiscard: () => void;
  onKeep: () => void;
}

function ConfirmDiscard({ onDiscard, onKeep }: DiscardProps): ReactNode {
  const t = useStrings(commonStrings);
  return (
    <Confirm title={t.discardTitle} action={t.discard} danger onConfirm={onDiscard} onClose={onKeep}>
      {t.discardBody}
    </Confirm>
  );
}

/** While it is rendered, Back, a link, a reload and closing the tab each ask first. */
export function LeaveGuard(): ReactNode {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation, historyAction }) =>
      historyAction === 'POP' || currentLocation.pathname !== nextLocation.pathname,
  );
  useWindowEvent('beforeunload', (event) => event.preventDefault());
  return blocker.state === 'blocked' && <ConfirmDiscard onDiscard={blocker.proceed} onKeep={blocker.reset} />;
}

interface FormDialogProps extends Pick<ModalProps, 'size' | 'onClose'> {
  title: string;
  /** Something has been typed and not saved. */
  dirty: boolean;
  /** `leave` is for the form's Cancel button. */
  children: (leave: () => void) => ReactNode;
}

/** A dialog that asks before it drops what was typed. */
export function FormDialog({ dirty, onClose, children, ...dialog }: FormDialogProps): ReactNode {
  useEffect(dismissDone, []);
  const [leaving, setLeaving] = useState(false);
  const leave = (): void => (dirty ? setLeaving(true) : onClose());
  return (
    <>
      <Dialog {...dialog} closeOnEscape={!leaving} onClose={leave}>
        {children(leave)}
      </Dialog>
      {dirty && <LeaveGuard />}
      {leaving && <ConfirmDiscard onDiscard={onClose} onKeep={() => setLeaving(false)} />}
    </>
  );
}
