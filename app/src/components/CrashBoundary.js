import { Component } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { removeStoredCaches } from '../services/caches';
import { colours } from '../theme';
import { reportCrash } from '../utils/crashReports';
import { isOnline } from '../utils/online';
import { startAfresh } from '../utils/startAfresh';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { OverlayProvider } from './OverlayProvider';

// A stored list may be what cannot be drawn, and would then stop every start. Offline, it is the only copy.
async function restart() {
  if (isOnline()) await removeStoredCaches();
  await startAfresh();
}

/** Stands in for a screen that threw while it was being drawn, and offers two ways back. */
export class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error) {
    reportCrash(error);
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    // The app's own OverlayProvider went with the rest, and buttons need one.
    return (
      <OverlayProvider>
        <SafeAreaView role="main" edges={['top']} style={styles.underStatusBar}>
          <ScrollView contentContainerStyle={styles.page}>
            <EmptyState
              icon="alert-circle-outline"
              title="Something went wrong"
              message="Hatstand could not show this screen. Everything you have saved is safe."
              action={{ label: 'Try again', onPress: () => this.setState({ crashed: false }) }}
            >
              <Button kind="outline" label="Restart Hatstand" onPress={restart} />
            </EmptyState>
          </ScrollView>
        </SafeAreaView>
      </OverlayProvider>
    );
  }
}

const styles = StyleSheet.create({
  underStatusBar: { flex: 1, backgroundColor: colours.navy },
  page: { flexGrow: 1, backgroundColor: colours.page },
});
