import { Modal, Platform } from 'react-native';

/** The layer over the page that a sheet is drawn in. Android's Back and a browser's Escape call `onClose`. */
export function SheetWindow({ label, covered, onClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      // A browser puts stacked modals side by side, so a covered one must hide itself.
      aria-hidden={Platform.OS === 'web' && covered}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
