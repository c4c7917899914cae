import { useContext } from 'react';
import { OverlayActions } from './overlayContext';

/** Gives `confirm({ title, message, confirmLabel, cancelLabel, danger })`, a promise of true or false. */
export const useConfirm = () => useContext(OverlayActions).confirm;
