import { readFileSync } from 'node:fs';

const AXE = readFileSync(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');

async function listViolations() {
  const { violations } = await window.axe.run({ resultTypes: ['violations'] });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

/** A line for each thing that axe finds wrong with the page as it is now. */
export async function axeViolations(page) {
  // Loading axe costs more than running it, so a page gets it once.
  if (await page.evaluate(() => !window.axe)) await page.evaluate(AXE);
  return page.evaluate(listViolations);
}
