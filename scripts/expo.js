import { join } from 'node:path';
import { APP, runNode } from './project.js';

export const EXPO_CLI = join(APP, 'node_modules', 'expo', 'bin', 'cli');

export const WITHOUT_EXPO_SERVICES = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export const runExpo = (args, env) =>
  runNode([EXPO_CLI, ...args], { cwd: APP, env: { ...WITHOUT_EXPO_SERVICES, ...env } });
