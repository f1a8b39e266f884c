import type { ReactNode } from 'react';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

function open(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

/** A modal that is open while it is rendered. */
export function Dialog({ label, onClose, children }: Props): ReactNode {
  return (
    <dialog ref={open} aria-label={label} onClose={onClose}>
      <div className="stack">{children}</div>
    </dialog>
  );
}
