import { createContext } from 'react';

// Apart, so that showing a snackbar does not redraw every button that could ask for one.
export const OverlayActions = createContext(null);
export const OverlayState = createContext(null);
