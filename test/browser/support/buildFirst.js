import { buildWebApp } from '../../../scripts/buildWebApp.js';

export default async function buildFirst() {
  await buildWebApp({ quick: true });
}
