import { expect } from '@playwright/test';

/** Instants for `openApp`'s `now`, relative to the sample congress. */
export const BEFORE_EVENT = '2026-11-22T02:41:00+02:00';
export const AFTER_EVENT = '2026-12-06T09:00:00+02:00';

export function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getRadio(page, name) {
  return page.getByRole('radio', { name, exact: true });
}

/** Matches text on the focused screen only; the navigators keep other screens mounted. */
export function getScreenText(page, text) {
  return page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)'));
}

/** A session's accessible name is its title, time, hall, speakers and tags, joined by commas. */
export function getSessionButton(page, title) {
  return page.getByRole('button', { name: `${title}, ` });
}

export function getSessionButtons(page) {
  return page.getByRole('button', { name: /, \w{3} \d\d:\d\d–\d\d:\d\d, / });
}

export function getStar(page, title) {
  return page.getByRole('checkbox', { name: `Star ${title}`, exact: true });
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

/** Switches the Agenda to the grid. The list stays on the screen until the grid has rendered. */
export async function showHallGrid(page) {
  await getButton(page, 'Show hall grid').click();
  await expect(page.getByRole('radiogroup', { name: 'Hall' })).toHaveCount(0);
}

/** Stars each session from its detail screen, which leaves the app on the last one. */
export async function starSessions({ page, openApp }, sessionIds) {
  for (const sessionId of sessionIds) {
    await openApp(`/sessions/${sessionId}`);
    await page.getByRole('checkbox', { name: 'Add to My agenda' }).click();
    await expect(page.getByRole('checkbox', { name: 'In My agenda' })).toBeChecked();
  }
}

/** Returns the accessible names of `locator` from top to bottom. Recycled rows are not in DOM order. */
export function readNamesInVisualOrder(locator) {
  return locator.evaluateAll((elements) =>
    elements
      .toSorted((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((element) => element.ariaLabel ?? element.textContent),
  );
}
