import { getRandomValues } from 'expo-crypto';

// Browsers have randomUUID only over HTTPS.
export const uniqueKey = () => getRandomValues(new Uint32Array(4)).join('-');
