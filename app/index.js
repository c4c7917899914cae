import { registerRootComponent } from 'expo';
import { z } from 'zod';
import App from './App';
import { startCrashReports } from './src/utils/crashReports';

// Zod would try to compile a schema that is used often, and the web app's content security policy forbids that.
z.config({ jitless: true });

startCrashReports();
registerRootComponent(App);
