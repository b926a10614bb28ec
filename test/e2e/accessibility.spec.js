import axe from 'axe-core';
import { expect, test } from './preview';

// Each step is the name of a button, or a name and a role. Every state on the way is checked.
// prettier-ignore
const TOURS = {
  timeline: [/^2026,/, 'Search moments', 'Categories', ['Travel', 'checkbox'], 'Done', 'Dates'],
  detail: [/^The sky/, 'View full screen', 'Next', 'Next', 'Next', 'Close', 'Delete'],
  editor: [/^The sky/, 'Edit', 'Record audio', 'Record', 'Stop', 'Search place', [/^Lisbon/, 'radio']],
  grid: [['Grid', 'tab'], 'The poppies came up, photo'],
  map: [['Map', 'tab'], 'Balloons before breakfast', 'Offline maps'],
  categories: [['Categories', 'tab'], 'Reorder', 'Done', 'Options for Ada', /^Edit/],
  settings: [['Settings', 'tab'], 'Create backup', 'Done', /^Restore/, 'Back', /^Storage/, 'Done', /^Privacy/, /^Place server/],
};

async function violationsOn(page) {
  // Colours are judged once the animations have ended.
  await page.waitForTimeout(600);
  const { violations } = await page.evaluate(() =>
    window.axe.run({
      runOnly: [
        'cat.aria',
        'cat.name-role-value',
        'cat.color',
        'cat.forms',
        'cat.text-alternatives',
      ],
      rules: { 'color-contrast-enhanced': { enabled: false } },
    }),
  );
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

for (const colorScheme of ['light', 'dark']) {
  for (const [name, steps] of Object.entries(TOURS)) {
    test(`${name}, ${colorScheme}: roles, names and contrast pass axe`, async ({ page, tap }) => {
      await page.emulateMedia({ colorScheme });
      await page.addInitScript(axe.source);
      await page.goto('/');
      for (const step of steps) {
        await tap(...[step].flat());
        expect.soft(await violationsOn(page), `after ${step}`).toEqual([]);
      }
    });
  }
}
