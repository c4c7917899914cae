import { routesIn } from './addresses';

// Navigation states. Whatever is opened has something under it, so that Back always has somewhere to go:
//
//   Start or Club, then account screens
//            └ Tabs, then the club's screens

const stack = (...routes) => ({ index: routes.length - 1, routes });

function withTab(tabs, { name, params }) {
  const mounted = tabs.state?.routes ?? [];
  const tab = { ...mounted.find((route) => route.name === name), name, params };
  return { ...tabs, state: stack(...mounted.filter((route) => route.name !== name), tab) };
}

function clubRoute({ place, clubId, name, params }, { current, lastTab }) {
  // Only within one club are mounted screens kept. Another club starts with none of this one's.
  const open = current?.routes.find((route) => route.name === 'Club' && route.params.clubId === clubId);
  const leftOn = lastTab(clubId);
  const tabs = open?.state?.routes[0] ?? { name: 'Tabs', state: leftOn && stack({ name: leftOn }) };
  const routes =
    place === 'club' ? [tabs, { name, params }] : [name ? withTab(tabs, { name, params }) : tabs];
  return { ...open, name: 'Club', params: { clubId }, state: stack(...routes) };
}

/** The state that shows a target, or the stage's first screen when there is none. */
export function stateShowing(target, { stage, current, lastTab }) {
  if (target?.clubId) return stack(clubRoute(target, { current, lastTab }));

  const first = { name: routesIn(stage)[0].name };
  const { name, params, path } = target ?? first;
  if (name === first.name || name === 'ClubPicker') return stack({ name, params });
  const under = current?.routes.filter((route) => route.name !== name) ?? [first];
  return stack(...under, { name, params, path });
}
