import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from './fixtures';
import { tour } from './tour';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`each page and dialog passes axe in ${colorScheme}`, async ({ page, office }) => {
    await page.emulateMedia({ colorScheme });
    await tour(page, office, async (name) => {
      const { violations } = await new AxeBuilder({ page })
        .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
        .analyze();
      expect
        .soft(
          violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
          name,
        )
        .toEqual([]);
    });
  });
}

test('no page scrolls sideways at 320 pixels', async ({ page, office }) => {
  await page.setViewportSize({ width: 320, height: 700 });
  await tour(page, office, async (name) => {
    expect
      .soft(await page.evaluate(() => document.documentElement.scrollWidth), name)
      .toBeLessThanOrEqual(320);
  });
});
