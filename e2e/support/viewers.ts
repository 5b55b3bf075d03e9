import type { Page } from '@playwright/test';
import type { Backend, Member } from './backend';

/** Creates members who view `member`. The first name is the most recent viewer. */
export async function addViewers(backend: Backend, member: Member, displayNames: string[]) {
  for (const displayName of displayNames.toReversed()) {
    const viewer = await backend.createMember({ displayName });
    await backend.requestAs(viewer, 'POST', `/members/${member.id}/views`);
  }
}

/** Rows whose label has a view's time, which a tile of the grid lacks. */
export function getViewerRows(page: Page) {
  return page.getByRole('button', { name: /^[^,]+, \d\d, .+ · / });
}

export function getViewerNames(page: Page) {
  return getViewerRows(page).evaluateAll((rows) =>
    rows
      .toSorted(
        (first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y,
      )
      .map((row) => row.ariaLabel.split(',')[0]),
  );
}
