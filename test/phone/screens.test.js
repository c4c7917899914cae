import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { getSamples, openAs, press, screen, screens, see, type } from './phone';

const AREAS = join(__dirname, '../../app/src/screens');
const routes = readdirSync(AREAS).flatMap((area) => require(join(AREAS, area, 'routes')).default);

test('every route of the app has an entry in test/screens', () => {
  const listed = new Set(screens.map((entry) => entry.route).filter(Boolean));
  expect([...listed].sort()).toEqual([...new Set(routes.map((route) => route.name))].sort());
});

test.each(screens)('$title draws', async (entry) => {
  const { person, path, takeSteps, shows } = await entry.prepare(await getSamples());
  await openAs(person, path);
  await takeSteps({ press, type });
  await see(shows);

  const drawn = routes.filter((route) => screen.UNSAFE_queryAllByType(route.component).length > 0);
  if (entry.route) expect(drawn.map((route) => route.name)).toContain(entry.route);
});
