import { errors } from '@playwright/test';

// What the app needs before it can draw any screen's frame.
const FRAME_CALLS = /^\/(health|auth\/.*|me|clubs)$/;
const SERVER_FAULT = { error: { code: 'server_error', message: 'Something went wrong on our side.' } };

const isData = (request) =>
  ['xhr', 'fetch'].includes(request.resourceType()) &&
  request.method() === 'GET' &&
  !FRAME_CALLS.test(new URL(request.url()).pathname);

export const readsData = async (page) => (await page.requests()).some(isData);

/** Holds back the replies that fill a screen. `fail` then answers them all, and any retries, with a 500. */
export async function holdData(page) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/*', async (route) => {
    if (!isData(route.request())) return route.fallback();
    await released;
    return route.fulfill({ status: 500, json: SERVER_FAULT });
  });

  async function fail() {
    release();
    try {
      await page.getByRole('button', { name: 'Retry' }).first().waitFor({ timeout: 5000 });
    } catch (error) {
      // A screen that offers no Retry is worth a picture too.
      if (!(error instanceof errors.TimeoutError)) throw error;
    }
  }
  return { asked: page.waitForRequest(isData), fail };
}

/** Does what a phone's 200% text size does: words double, while icons and boxes stay as they are. */
export const doubleText = (page) =>
  page.evaluate(() => {
    function enlarge() {
      const texts = [
        ...document.querySelectorAll(
          ':is([dir=auto], input, textarea):not([aria-hidden=true], [aria-hidden=true] *, [data-doubled])',
        ),
      ];
      for (const text of texts) {
        const { fontSize, lineHeight } = getComputedStyle(text);
        Object.assign(text.style, {
          fontSize: `calc(2 * ${fontSize})`,
          lineHeight: `calc(2 * ${lineHeight})`,
        });
        text.dataset.doubled = true;
      }
    }
    enlarge();
    new MutationObserver(enlarge).observe(document.body, { childList: true, subtree: true });
  });

/** How much taller the window must be for nothing to scroll. */
export const heightOutOfSight = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('div:not([aria-hidden=true] *), main')]
      .filter((part) => getComputedStyle(part).overflowY === 'auto')
      .reduce((most, part) => Math.max(most, part.scrollHeight - part.clientHeight), 0),
  );
