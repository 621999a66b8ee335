import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { layout } from '../../../src/theme/tokens';

/** Excludes a native switch, whose whole row is its target. */
const CONTROL_SELECTOR =
  'button, textarea, input:not([role=switch]), [role=checkbox], [role=link], [role=menuitem], ' +
  '[role=radio], div[role=switch], [role=tab]';

/** Returns one line per element with a serious or critical axe finding. */
export async function findAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .include('#app')
    .options({ resultTypes: ['violations'], iframes: false })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`));
}

/** Returns one line per visible control whose touch target is below the minimum size. */
export function findSmallTargets(page: Page) {
  return page
    .locator('#app')
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((controls, minSize) => {
      // Controls of this height have a hit slop. The browser ignores it, and a phone applies it
      // only inside the parent.
      const chipHeight = 36;
      const hitSlop = 6;
      return controls.flatMap(control => {
        const box = control.getBoundingClientRect();
        const parentBox = control.parentElement!.getBoundingClientRect();
        const getSlop = (space: number) =>
          Math.round(box.height) === chipHeight ? Math.max(0, Math.min(hitSlop, space)) : 0;
        const width =
          box.width + getSlop(box.left - parentBox.left) + getSlop(parentBox.right - box.right);
        const height =
          box.height + getSlop(box.top - parentBox.top) + getSlop(parentBox.bottom - box.bottom);
        const name = control.getAttribute('aria-label') ?? control.textContent;
        return Math.round(Math.min(width, height)) < minSize ? [`${name}: ${width}x${height}`] : [];
      });
    }, layout.minTargetSize);
}
