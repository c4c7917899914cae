const CHOSEN = [
  'ready-390',
  'ready-1280',
  'ready-320',
  'large-text-390',
  'offline-320',
  'loading-320',
  'error-320',
];

const STYLE = `<style>
  body { display: flex; flex-wrap: wrap; gap: 12px; margin: 12px; background: dimgrey; color: white; font: 14px sans-serif }
  figure { margin: 0 }
</style>`;

const figure = (name, picture) =>
  `<figure><figcaption>${name}</figcaption><img src="data:image/png;base64,${picture.toString('base64')}"></figure>`;

/** One picture of a screen's main states, side by side. */
export async function shootContactSheet(page, pictures, path) {
  const figures = CHOSEN.filter((name) => pictures.has(name)).map((name) => figure(name, pictures.get(name)));
  await page.setViewportSize({ width: 1744, height: 800 });
  await page.setContent(STYLE + figures.join(''));
  await page.screenshot({ path, fullPage: true });
}
