import { expect } from '@playwright/test';
import { CONTROL_ROLES } from '../../support/controls.js';
import { shown } from './frame.js';

/**
 * `press` and `type`, by exact text or label. While a sheet is open, they reach only what is in it.
 * `see` waits for a text, or part of one.
 */
export function handsOn(page) {
  const inReach = page.locator('body').or(page.getByRole('dialog')).last();
  const controls = CONTROL_ROLES.map((role) => inReach.getByRole(role)).reduce((all, more) => all.or(more));
  return {
    press: (name) =>
      controls
        .filter({ has: page.getByText(name, { exact: true }) })
        .or(controls.and(page.getByLabel(name, { exact: true })))
        .first()
        .click(),
    type: (label, text) =>
      inReach.getByLabel(label, { exact: true }).and(page.locator(':read-write:visible')).last().fill(text),
    see: (text) => expect(shown(page, text)).toBeVisible(),
  };
}
