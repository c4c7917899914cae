import { createStackNavigator } from '@react-navigation/stack';
import { Page } from './Page';
import { StackHeader } from './StackHeader';

export const Stack = createStackNavigator();

export const STACK_OPTIONS = {
  header: (props) => <StackHeader {...props} />,
  // Left to grow, a card makes the browser scroll the whole page, header and tab bar included.
  cardStyle: { flex: 1 },
};

export function stackScreen(route) {
  const { name, title, place, options } = route;
  return (
    <Stack.Screen
      key={name}
      name={name}
      component={route.component}
      options={{ title, headerShown: place !== 'welcome' && place !== 'unverified', ...options }}
      layout={({ children }) => <Page route={route}>{children}</Page>}
    />
  );
}
