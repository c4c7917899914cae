// A browser gets no pushes, so the app never asks it for permission or a token.
export const pushService = {
  permissionState: async () => 'unavailable',
  onMessage: () => () => {},
  dismissAll: async () => {},
  unregister: async () => {},
};
