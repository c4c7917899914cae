import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useWide } from '../components/useWide';
import { useClub } from '../context/ClubContext';
import { routesIn } from './addresses';
import { Page } from './Page';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function Tabs() {
  const club = useClub();
  const wide = useWide();
  const tabs = routesIn('tab');

  return (
    <Tab.Navigator
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} tabs={tabs} rail={wide} />}
      screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom', clubName: club.name }}
    >
      {tabs.map((route) => (
        <Tab.Screen
          key={route.name}
          name={route.name}
          component={route.component}
          options={{ title: route.title }}
          layout={({ children }) => <Page route={route}>{children}</Page>}
        />
      ))}
    </Tab.Navigator>
  );
}
