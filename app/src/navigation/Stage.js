import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { navigationTheme } from '../theme';
import { opensIn, PATHS, routesIn, targetAt, targetNamed } from './addresses';
import { ClubGate } from './ClubGate';
import { NotFound } from './DeadEnds';
import { FrameContext } from './FrameContext';
import { ROUTES } from './routes';
import { Stack, STACK_OPTIONS, stackScreen } from './stack';
import { stateShowing } from './states';

const documentTitle = {
  formatter: (options) => [options?.title, options?.clubName, 'Hatstand'].filter(Boolean).join(' · '),
};

function createPilot({ stage, navigation, whereabouts }) {
  const stateOf = (target, current) =>
    stateShowing(target, { stage, current, lastTab: whereabouts?.lastTab });
  const show = (target) => navigation.resetRoot(stateOf(target, navigation.getRootState()));
  return {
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
  const navigation = useNavigationContainerRef();
  const [pilot] = useState(() => createPilot({ stage, navigation, whereabouts }));
  const [initialState] = useState(() => pilot.stateOf(arrivals.nextFor(stage)));
  const [ready, setReady] = useState(false);
  const frame = useMemo(
    () => ({ routes: ROUTES, open: pilot.open, whereabouts, arrivals }),
    [pilot, whereabouts, arrivals],
  );

  useEffect(() => {
    arrivals.markOpened(stage);
    return arrivals.subscribe(() => {
      const target = arrivals.nextFor(stage);
      arrivals.markOpened(stage);
      if (target) pilot.show(target);
    });
  }, [arrivals, stage, pilot]);

  return (
    <FrameContext value={frame}>
      <NavigationContainer
        ref={navigation}
        theme={navigationTheme}
        initialState={initialState}
        linking={pilot.linking}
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
          {stackScreen({ name: 'NotFound', title: 'Page not found', component: NotFound })}
        </Stack.Navigator>
      </NavigationContainer>
      {ready && children}
    </FrameContext>
  );
}
