export const after = ['people'];

/** These people's notices show under Pushes in the local inbox. Everyone else's show under Mail. */
const PHONES = { priya: 'ios', dan: 'android' };

export default async function addPhones({ people }) {
  for (const [name, platform] of Object.entries(PHONES)) {
    await people[name].put('/devices/sample-phone', { platform, pushToken: `${name}-phone` });
  }
}
