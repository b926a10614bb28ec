import { test as base, expect } from '@playwright/test';
import { servePreview } from '../../scripts/builtPreview';

export { expect };

// Two quicker taps at one spot would be taken for a double tap.
const UNHURRIED_MS = 360;

/** Runs on the built preview, and fails on any console warning or outside request. */
export const test = base.extend({
  async baseURL({ browserName: _ }, provide) {
    const preview = await servePreview();
    await provide(preview.url);
    preview.close();
  },

  async page({ page, baseURL }, provide) {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on(
      'console',
      (message) => ['warning', 'error'].includes(message.type()) && problems.push(message.text()),
    );
    page.on(
      'request',
      (request) => request.url().includes(baseURL) || problems.push(request.url()),
    );
    await provide(page);
    expect(problems).toEqual([]);
  },

  async tap({ page }, provide) {
    await provide((name, role = 'button') =>
      page.getByRole(role, { name, exact: true }).click({ delay: UNHURRIED_MS }),
    );
  },

  async pickFiles({ page, tap }, provide) {
    await provide(async (button, files) => {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(button)]);
      await chooser.setFiles(files);
    });
  },

  async drag({ page }, provide) {
    await provide(async (from, to) => {
      await page.mouse.move(...from);
      await page.mouse.down();
      await page.waitForTimeout(200);
      await page.mouse.move(...to, { steps: 20 });
      await page.waitForTimeout(200);
      await page.mouse.up();
    });
  },
});

export const topOf = async (locator) => Math.round((await locator.boundingBox())?.y);
