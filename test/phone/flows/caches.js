import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createCaches } from '../../../app/src/services/caches';

const REPLY = 'é'.repeat(20_000);

test("thirty full clubs fit in Android's storage, each keeping its newest replies", async () => {
  const caches = createCaches('someone');
  const clubIds = Array.from({ length: 30 }, () => randomUUID());

  async function fill(clubId) {
    const { client, save } = caches.of(clubId);
    for (let age = 0; age < 20; age++) client.setQueryData([`/age/${age}`], REPLY, { updatedAt: 100 - age });
    await save();
  }

  for (const joined of [clubIds.slice(0, 4), clubIds]) {
    await caches.keepOnly(joined);
    await Promise.all(joined.slice(-26).map(fill));
  }

  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(Buffer.byteLength(stored.flat().join(''))).toBeLessThan(3_500_000);
  const afterRestart = createCaches('someone');
  for (const clubId of clubIds) {
    const { client, restoring } = afterRestart.of(clubId);
    await restoring;
    expect(
      client
        .getQueryCache()
        .getAll()
        .map(({ queryKey }) => queryKey[0]),
    ).toEqual(['/age/0', '/age/1']);
  }
});
