import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

const MAX_HEIGHT = 2_600;

/**
 * Saves screenshots/<project>/<name>.png, and fails on a serious accessibility violation.
 * Only the English projects run axe, since a translation has the same roles and colours.
 * isFullLength makes the window as tall as the screen's scrolling content.
 */
export async function captureScreen(page: Page, name: string, { isFullLength = false } = {}) {
  const { project } = test.info();
  const viewport = page.viewportSize();
  if (isFullLength) {
    const height = Math.min(viewport.height + (await measureOverflow(page)), MAX_HEIGHT);
    await page.setViewportSize({ ...viewport, height });
  }
  await saveStableScreenshot(page, `screenshots/${project.name}/${name}.png`);
  if (project.use.locale.startsWith('en')) {
    expect.soft(await findSeriousViolations(page), `Accessibility of ${name}`).toEqual([]);
  }
  if (isFullLength) await page.setViewportSize(viewport);
}

function measureOverflow(page: Page) {
  return page.evaluate(() => {
    const scrollViews = [
      ...document.querySelectorAll('html, div:not([aria-hidden="true"] *)'),
    ].filter(
      (element) => element.tagName === 'HTML' || getComputedStyle(element).overflowY === 'auto',
    );
    return Math.max(...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
  });
}

/** Repeats until two screenshots match, a few times at most, since a level meter never settles. */
async function saveStableScreenshot(page: Page, path: string) {
  let previousImage = await page.screenshot();
  for (let count = 0; count < 4; count += 1) {
    const image = await page.screenshot({ path });
    if (image.equals(previousImage)) return;
    previousImage = image;
  }
}

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
}
