import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import type { OverlayProps } from './OverlayLayers';

/** Covers the whole app, its sheets included, for as long as it is rendered. */
export function Overlay({ label, transparent, onClose, children }: OverlayProps): ReactElement | null {
  return (
    <Modal
      transparent={transparent}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      aria-label={label}
    >
      {children}
    </Modal>
  );
}
