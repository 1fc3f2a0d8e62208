import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { test, type Fixtures } from './fixtures';

const MAX_CAPTURE_ATTEMPTS = 6;

type SceneContext = Pick<Fixtures, 'openApp' | 't'> & { page: Page };

/** Captures until two frames are equal. A skeleton or spinner never stops, hence the limit. */
async function writeStableScreenshot(page: Page, path: string): Promise<void> {
  let previousImage = await page.screenshot();
  for (let attempt = 0; attempt < MAX_CAPTURE_ATTEMPTS; attempt++) {
    const image = await page.screenshot({ path });
    if (image.equals(previousImage)) {
      return;
    }
    previousImage = image;
  }
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // This rule asks for a tabindex on a scrolling <div>, for Safari. A phone has native scroll views.
    .disableRules(['scrollable-region-focusable'])
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 300)} ${failureSummary}`),
    );
}

/** Writes screenshots/<project>/<name>.png, and fails the scene on a serious accessibility violation. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await writeStableScreenshot(page, `screenshots/${test.info().project.name}/${name}.png`);
  expect.soft(await findSeriousViolations(page), `accessibility violations in ${name}`).toEqual([]);
}

/** Declares a scene that is captured once `arrangeScene` has brought the app into its state. */
export function defineScene(
  name: string,
  arrangeScene: (context: SceneContext) => Promise<void>,
): void {
  test(name, async ({ page, openApp, t }) => {
    await arrangeScene({ page, openApp, t });
    await captureScreen(page, name);
  });
}
