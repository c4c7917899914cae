import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

// TanStack only knows of a browser's focus. AppState covers phones too.
focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
  return () => subscription.remove();
});

/** Calls the listener whenever the app comes back from the background, and gives a function that stops it. */
export const onForeground = (listener) => focusManager.subscribe((focused) => focused && listener());

export const onBackground = (listener) => focusManager.subscribe((focused) => focused || listener());

export const useForeground = () =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
