import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export const wideViewport = { width: 1440, height: 900 };

export const dialog = (page: Page) => page.getByRole('dialog');
export const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });
export const search = (page: Page, text: string) => page.getByRole('searchbox').fill(text);
export const text = (page: Page, words: string) =>
  page.getByText(words, { exact: true }).filter({ visible: true });

/** The names of the rows on show, from the top. */
export function listedNames(page: Page): Promise<string[]> {
  return page
    .getByRole('button', { name: /^Actions for (?!the selection)/ })
    .evaluateAll((buttons) =>
      buttons
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((button) => button.ariaLabel!.replace('Actions for ', '')),
    );
}

export const expectListed = (page: Page, names: string[]) =>
  expect.poll(() => listedNames(page)).toEqual(names);

/** What axe objects to, controls under 44 px, and anything that makes the page scroll sideways. */
export async function accessibilityFaults(page: Page): Promise<string[]> {
  // The watermark is faint on purpose, and WCAG sets no contrast for such text.
  const axe = new AxeBuilder({ page }).exclude('[data-testid=viewer-watermark]');
  // The app has no frames, so axe need not open a second page to gather results.
  const { violations } = await axe.setLegacyMode().analyze();
  const layout = await page.evaluate(() => {
    const controls = document.querySelectorAll(
      'button, input, [role=tab], [role=radio], [role=switch], [role=checkbox]',
    );
    const small = [...controls].filter((control) => {
      const { width, height } = control.getBoundingClientRect();
      return (
        control.checkVisibility({ visibilityProperty: true }) && Math.min(width, height) < 43.5
      );
    });
    const overflow = document.documentElement.scrollWidth > innerWidth ? ['too wide'] : [];
    return [
      ...overflow,
      ...small.map((control) => `too small: ${control.ariaLabel ?? control.textContent}`),
    ];
  });
  return [
    ...violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
    ),
    ...layout,
  ];
}
