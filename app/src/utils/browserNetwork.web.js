/** In Chromium, NetInfo listens only for a change of speed, which need not come with losing the network. */
export function onBrowserNetworkChange(listener) {
  for (const event of ['online', 'offline']) window.addEventListener(event, listener);
}
