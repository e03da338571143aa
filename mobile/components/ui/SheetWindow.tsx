import type { ReactNode } from 'react';
import { Modal } from 'react-native';

export interface SheetWindowProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** `onRequestClose` covers the Android back button and the browser's Escape key. */
export function SheetWindow({ label, onClose, children }: SheetWindowProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
