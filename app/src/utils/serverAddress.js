// Without the setting, it is where `npm run dev` listens.
export const SERVER_URL = (process.env.EXPO_PUBLIC_SERVER_URL || 'http://127.0.0.1:4280').replace(/\/$/, '');
