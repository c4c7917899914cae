import { createContext } from 'react';

/** How much room the end of a scrolling list leaves for the home bar and the floating button. */
export const EndRoom = createContext(0);

/** Whether the parent has gutters already, so that a bar inside it is a rounded box and not a strip. */
export const Padded = createContext(false);

/** True under an offline bar, so that a second query on the screen does not draw another. */
export const OfflineShown = createContext(false);
