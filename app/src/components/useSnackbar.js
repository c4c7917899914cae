import { useContext } from 'react';
import { OverlayActions } from './overlayContext';

/** Gives `snackbar(message, { tone: 'good' | 'bad', action: { label, onPress } })`. */
export const useSnackbar = () => useContext(OverlayActions).snackbar;

export const useDismissSnackbar = () => useContext(OverlayActions).dismissNotice;
