import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 820, height: 1100 },
  { width: 390, height: 844 },
];

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect(findings).toEqual([]);
}

/** Runs in the page. Lists text that spills out of its box, other than behind an ellipsis. */
function findClippedText() {
  const clipped = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const range = document.createRange();
    range.selectNodeContents(walker.currentNode);
    const { left, right, width } = range.getBoundingClientRect();
    const holder = walker.currentNode.parentElement;
    if (!width || !holder.checkVisibility({ opacityProperty: true })) continue;

    for (let box = holder; box; box = box.parentElement) {
      const { overflowX, textOverflow, backgroundColor } = getComputedStyle(box);
      if (textOverflow === 'ellipsis') {
        // A name may be truncated, but a number may not.
        const isNumber = /^[−£]?\d[\d,.]*( °C)?$/.test(box.textContent);
        if (isNumber && box.scrollWidth > box.clientWidth) clipped.push(box.textContent);
        break;
      }
      const edges = box.getBoundingClientRect();
      const hasEdges = overflowX !== 'visible' || backgroundColor !== 'rgba(0, 0, 0, 0)';
      // A space at the end of a wrapped line may hang over the edge.
      if (hasEdges && (left < edges.left - 1 || right > edges.right + 5)) {
        clipped.push(walker.currentNode.textContent);
        break;
      }
    }
  }
  return clipped;
}

const expectNothingClipped = (page) =>
  expect.poll(() => page.evaluate(findClippedText)).toEqual([]);

/**
 * Checks what is on show for clipping at three widths and for serious axe findings. With
 * SCREENSHOTS set to a folder, it also saves a picture there at each width.
 */
export async function inspect(page, name) {
  await page.evaluate(() => document.fonts.ready);
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.evaluate(
      () => new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn))),
    );
    if (process.env.SCREENSHOTS) {
      await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}-${viewport.width}.png` });
    }
    await expectNothingClipped(page);
  }
  // Text that is still fading in has too little contrast for a moment.
  await expect(() => expectAccessible(page)).toPass({ timeout: 15_000 });
}
