import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const MIN_TOUCH_TARGET_PX = 44;
const CONTROL_SELECTOR =
  'input, textarea, button, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';

/** Saves a screenshot, and checks the screen with axe and for the size of its touch targets. */
export async function captureScreenshot(page, { name, fontScale, projectName }) {
  const variant = projectName.replace('screenshots-', '');
  // A lazy image below the fold would never finish loading.
  await page.evaluate(() => [...document.images].forEach((image) => (image.loading = 'eager')));
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || !image.checkVisibility()),
  );
  if (fontScale !== 1) await page.evaluate(scaleText, fontScale);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, variant, `${name}.png`),
    animations: 'disabled',
    style: '[data-testid=toast] { display: none; }',
  });
  expect.soft(await findSmallTouchTargets(page), `${name}: touch targets`).toEqual([]);
  // The findings do not depend on the language.
  if (variant === 'en') expect.soft(await findSeriousViolations(page), `${name}: axe`).toEqual([]);
}

/** Runs in the page. Imitates the system's text size, which icons and the tab bar ignore. */
function scaleText(fontScale) {
  const tabBar = [...document.querySelectorAll('[role=tablist]')].find(
    (element) => getComputedStyle(element).position === 'absolute',
  );
  const texts = [...document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea')]
    .filter(
      (text) =>
        !text.dataset.scaled && !text.closest('[aria-hidden=true]') && !tabBar?.contains(text),
    )
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
  for (const { element, fontSize, lineHeight } of texts) {
    element.dataset.scaled = 'true';
    element.style.fontSize = `${fontSize * fontScale}px`;
    if (lineHeight) element.style.lineHeight = `${lineHeight * fontScale}px`;
  }
  // `useWrappingStyle` reads a font scale that a browser always reports as 1.
  for (const element of document.querySelectorAll('[style*=flex-basis]:not([data-scaled])')) {
    element.dataset.scaled = 'true';
    element.style.flexBasis = `calc(${element.style.flexBasis} * ${fontScale})`;
  }
}

function findSmallTouchTargets(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(
            (control) =>
              control.offsetWidth > 0 &&
              Math.min(control.offsetWidth, control.offsetHeight) < minSize,
          )
          .map((control) => control.ariaLabel ?? control.textContent),
      MIN_TOUCH_TARGET_PX,
    );
}

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // A phone scrolls by touch, so a scroll view needs no keyboard focus.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations
    .filter((violation) => ['serious', 'critical'].includes(violation.impact))
    .flatMap((violation) => violation.nodes.map((node) => `${violation.id}: ${node.html}`));
}
