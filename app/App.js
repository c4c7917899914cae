import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './src/components/CrashBoundary';
import { NewRelease } from './src/components/NewRelease';
import { OverlayProvider } from './src/components/OverlayProvider';
import { AccountProvider } from './src/context/AccountContext';
import { Navigation } from './src/navigation/Navigation';

export default function App() {
  return (
    <SafeAreaProvider>
      <StatusBar style="light" />
      <CrashBoundary>
        <OverlayProvider>
          <NewRelease />
          <AccountProvider>
            <Navigation />
          </AccountProvider>
        </OverlayProvider>
      </CrashBoundary>
    </SafeAreaProvider>
  );
}
