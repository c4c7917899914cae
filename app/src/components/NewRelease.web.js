import { useEffect } from 'react';
import { useSnackbar } from './useSnackbar';

// Both calls fail with no network, and the next return to the page tries again.
const lookForRelease = () =>
  navigator.serviceWorker
    .register('/sw.js')
    .then((registration) => registration.update())
    .catch(() => {});

/**
 * Keeps the service worker up to date, and says when it has fetched a new release. The open page carries
 * on with the release it has, so nothing half-typed is lost. The next page load gets the new one.
 */
export function NewRelease() {
  const snackbar = useSnackbar();

  useEffect(() => {
    // Browsers offer service workers only over HTTPS and on localhost.
    if (!navigator.serviceWorker) return undefined;

    let installed = Boolean(navigator.serviceWorker.controller);
    const offerReload = () => {
      const action = { label: 'Reload', onPress: () => window.location.reload() };
      if (installed) snackbar('A new version of Hatstand is ready', { action });
      installed = true;
    };
    const listening = new AbortController();
    const { signal } = listening;
    navigator.serviceWorker.addEventListener('controllerchange', offerReload, { signal });
    document.addEventListener('visibilitychange', () => document.hidden || lookForRelease(), { signal });
    lookForRelease();
    return () => listening.abort();
  }, [snackbar]);

  return null;
}
