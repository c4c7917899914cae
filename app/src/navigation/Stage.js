import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { navigationTheme } from '../theme';
import { opensIn, PATHS, routesIn, targetAt, targetNamed } from './addresses';
import { ClubGate } from './ClubGate';
import { UnknownAddress } from './DeadEnds';
import { FrameContext } from './FrameContext';
import { ROUTES } from './routes';
import { Stack, STACK_OPTIONS, stackScreen } from './stack';
import { stateShowing } from './states';

const documentTitle = {
  formatter: (options) => [options?.title, options?.clubName, 'Hatstand'].filter(Boolean).join(' · '),
};

function createPilot(stage, whereabouts) {
  const container = createNavigationContainerRef();
  const stateOf = (target, current) =>
    stateShowing(target, { stage, current, lastTab: whereabouts?.lastTab });

  function show(target) {
    const reset = () => container.resetRoot(stateOf(target, container.getRootState()));
    // A first screen's effects run before the container's own.
    if (container.isReady()) reset();
    else container.addListener('ready', reset);
  }

  return {
    container,
    stateOf,
    show,
    open: (where, ...rest) => show(where.startsWith('/') ? targetAt(where) : targetNamed(where, ...rest)),
    // This keeps a browser's address and history in step. Links from outside come through `arrivals`.
    linking: {
      enabled: Platform.OS === 'web',
      config: PATHS[stage],
      getActionFromState: () => undefined,
      getStateFromPath(address) {
        const target = targetAt(address);
        return stateOf(opensIn(stage, target) ? target : null);
      },
    },
  };
}

/** The screens of one stage: welcome, unverified or account. Its children mount once it can navigate. */
export function Stage({ stage, arrivals, whereabouts, children }) {
  const [{ container, stateOf, show, open, linking }] = useState(() => createPilot(stage, whereabouts));
  const [initialState] = useState(() => stateOf(arrivals.nextFor(stage)));
  const [ready, setReady] = useState(false);
  const frame = useMemo(
    () => ({ routes: ROUTES, open, whereabouts, arrivals }),
    [open, whereabouts, arrivals],
  );

  useEffect(() => {
    arrivals.markOpened(stage);
    return arrivals.subscribe(() => {
      const target = arrivals.nextFor(stage);
      arrivals.markOpened(stage);
      if (target) show(target);
    });
  }, [arrivals, stage, show]);

  return (
    <FrameContext value={frame}>
      <NavigationContainer
        ref={container}
        theme={navigationTheme}
        initialState={initialState}
        linking={linking}
        documentTitle={documentTitle}
        onReady={() => setReady(true)}
      >
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
          {routesIn(stage).map(stackScreen)}
          {stage === 'account' && (
            <Stack.Screen name="Club" options={{ headerShown: false, animation: 'none' }}>
              {({ route }) => <ClubGate key={route.params.clubId} clubId={route.params.clubId} />}
            </Stack.Screen>
          )}
          {stackScreen({ name: 'NotFound', title: 'Page not found', component: UnknownAddress })}
        </Stack.Navigator>
      </NavigationContainer>
      {ready && children}
    </FrameContext>
  );
}
