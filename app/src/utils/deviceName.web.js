// Order matters: Edge also calls itself Chrome, Chrome also Safari, and Android also Linux.
const BROWSERS = { Edge: /Edg/, Firefox: /Firefox|FxiOS/, Chrome: /Chrome|CriOS/, Safari: /Safari/ };
const SYSTEMS = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  Windows: /Windows/,
  Mac: /Macintosh/,
  Chromebook: /CrOS/,
  Linux: /Linux/,
};

const firstMatch = (signs) => Object.keys(signs).find((name) => signs[name].test(navigator.userAgent));

export const deviceName = () =>
  [firstMatch(BROWSERS) ?? 'A browser', firstMatch(SYSTEMS)].filter(Boolean).join(' on ');
