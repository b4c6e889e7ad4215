import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** What axe rates serious or critical in the page as it stands, a line an element. */
async function accessibilityFaults(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
    );
}

/** Call it once the screen shows its content. It looks again while something is still fading in. */
export async function expectAccessible(page: Page, screen: string) {
  await expect.poll(() => accessibilityFaults(page), { message: screen }).toEqual([]);
}
