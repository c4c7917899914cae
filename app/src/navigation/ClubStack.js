import { memo } from 'react';
import { useClub } from '../context/ClubContext';
import { routesIn } from './addresses';
import { ClubHeader } from './ClubHeader';
import { Stack, STACK_OPTIONS, stackScreen } from './stack';
import { Tabs } from './Tabs';

export const ClubStack = memo(function ClubStack() {
  const club = useClub();
  return (
    <Stack.Navigator screenOptions={{ ...STACK_OPTIONS, clubName: club.name }}>
      <Stack.Screen name="Tabs" component={Tabs} options={{ header: () => <ClubHeader /> }} />
      {routesIn('club').map(stackScreen)}
    </Stack.Navigator>
  );
});
