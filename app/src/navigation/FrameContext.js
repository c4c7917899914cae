import { createContext, useContext } from 'react';

// The list of routes imports every screen, so screens reach it through this and not by an import.
export const FrameContext = createContext(null);

/** `{ routes, open, whereabouts, arrivals }` */
export const useFrame = () => useContext(FrameContext);
