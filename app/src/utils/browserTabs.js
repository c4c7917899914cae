import { createTurns } from './turns';

// A phone runs one copy of the app, so it is a browser with one tab that is never reloaded.

export const inTurn = createTurns();

export const tellOtherTabs = () => {};

export const onOtherTab = () => () => {};

export const readInTab = () => null;

export const writeInTab = () => {};

export const clearTab = () => {};

export const askBeforeClosing = () => () => {};

export const onStoredByOtherTab = () => () => {};
