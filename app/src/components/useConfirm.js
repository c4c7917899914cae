import { useContext } from 'react';
import { OverlayActions } from './overlayContext';

/** Gives `confirm({ title, message, confirmLabel, cancelLabel, danger })`, a promise of true or false. */
export const useConfirm = () => useContext(OverlayActions).confirm;

export const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  message: "What you've entered here hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  danger: true,
};
