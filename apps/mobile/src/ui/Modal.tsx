import { createListeners } from '@salon/toolkit/listeners';
import { type ReactNode, useEffect, useId, useSyncExternalStore } from 'react';
import { Modal as NativeModal, Platform } from 'react-native';

interface Props {
  label: string;
  /** The screen beneath shows through. */
  transparent?: boolean;
  onClose: () => void;
  children: ReactNode;
}

const { subscribe, notify } = createListeners();
/** The open modals, the top one last. */
let stack: string[] = [];

function useIsCovered(): boolean {
  const id = useId();
  useEffect(() => {
    stack = [...stack, id];
    notify();
    return () => {
      stack = stack.filter((each) => each !== id);
      notify();
    };
  }, [id]);
  return useSyncExternalStore(subscribe, () => stack.slice(0, -1).includes(id));
}

/** The base of every dialog, open while it is rendered. iOS shows one over another only if it is rendered inside it. */
export function Modal({ label, transparent, onClose, children }: Props): ReactNode {
  const covered = useIsCovered();
  return (
    <NativeModal
      transparent={transparent}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // In a browser the top dialog lies beside a covered one, which loses its role. On a phone it lies inside it.
      aria-hidden={Platform.OS === 'web' && covered}
      onRequestClose={onClose}
    >
      {children}
    </NativeModal>
  );
}
