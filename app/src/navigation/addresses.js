import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { ROUTES } from './routes';

// A "target" is a screen to open: `{ place, name, params }`, with `clubId` for a tab or a club's screen.
// A "stage" is how far in the person is, and decides which screens exist: welcome, unverified or account.

export const routesIn = (place) => ROUTES.filter((route) => route.place === place);

const pathsIn = (place) => Object.fromEntries(routesIn(place).map(({ name, path }) => [name, path]));

const CLUB_PATHS = { path: 'c/:clubId', screens: { Tabs: { screens: pathsIn('tab') }, ...pathsIn('club') } };

export const PATHS = {
  account: { screens: { ...pathsIn('account'), Club: CLUB_PATHS, NotFound: '*' } },
  welcome: { screens: { ...pathsIn('welcome'), NotFound: '*' } },
  unverified: { screens: { ...pathsIn('unverified'), NotFound: '*' } },
};

const inClub = (place) => place === 'tab' || place === 'club';

export const opensIn = (stage, { place }) =>
  place === 'anywhere' || stage === (inClub(place) ? 'account' : place);

/** The name 'Club' stands for whichever tab that club was left on. */
export function targetNamed(name, params, usualClubId) {
  const { clubId = usualClubId, ...own } = params ?? {};
  if (name === 'Club') return { place: 'tab', clubId };
  const { place } = ROUTES.find((route) => route.name === name);
  return inClub(place) ? { place, name, clubId, params: own } : { place, name, params };
}

function parse(address, paths) {
  try {
    return getStateFromPath(address, paths);
  } catch {
    // An address with a stray % cannot be decoded.
    return undefined;
  }
}

export function targetAt(address) {
  for (const paths of Object.values(PATHS)) {
    const state = parse(address, paths);
    const screen = state && findFocusedRoute(state);
    if (screen && screen.name !== 'NotFound') {
      return targetNamed(screen.name, { ...screen.params, ...state.routes[0].params });
    }
  }
  return { place: 'anywhere', name: 'NotFound', path: address };
}
