import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform } from 'react-native';

export interface ModalLayerProps {
  label: string;
  /** Called for Android's Back and a keyboard's Escape. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** Covers the whole window while it is mounted. */
export function ModalLayer({ label, onRequestClose, children }: ModalLayerProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
