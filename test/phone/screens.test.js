import { ROUTES } from '../../app/src/navigation/routes';
import { getSamples, openAs, press, screen, screens, see, type, waitFor } from './phone';

const COMPONENTS = Object.fromEntries(ROUTES.map(({ name, component }) => [name, component]));

const isDrawn = (route) => screen.UNSAFE_queryAllByType(COMPONENTS[route]).length > 0;

test('every route of the app has an entry in test/screens', () => {
  const listed = screens.map((entry) => entry.route);
  expect(Object.keys(COMPONENTS).filter((name) => !listed.includes(name))).toEqual([]);
});

test.each(screens)('$title draws', async (entry) => {
  const { person, path, takeSteps, shows } = await entry.prepare(await getSamples());
  await openAs(person, path);
  await takeSteps({ press, type });
  await see(shows);
  if (entry.route) await waitFor(() => expect(isDrawn(entry.route)).toBe(true));
});
