import type { Page } from '@playwright/test';

/** Aligns the section header that contains the heading with the top of the screen. */
export async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page
    .getByRole('heading', { name, exact: true })
    .evaluate(heading => heading.parentElement?.scrollIntoView());
}
