import type { Locator, Page } from '@playwright/test';

import demoAccounts from '../../dev/demo-accounts.json';
import type { components } from '../../portal/src/api/schema.generated';
import { PORTAL_URL } from './environment';

export type StaffRole = components['schemas']['StaffRole'];

export const PANEL_VIEWPORT = { width: 1366, height: 800 };

export function getStaffCredentials(role: StaffRole): {
  email: string;
  password: string;
} {
  const { email, password } = demoAccounts.staff.find(
    account => account.role === role,
  )!;
  return { email, password };
}

/** Drives the staff panel, in Portuguese. */
export class StaffPanel {
  constructor(readonly page: Page) {}

  /** Stores the session cookie of the demo account with `role`, without opening a page. */
  async signIn(role: StaffRole): Promise<void> {
    await this.page.request.post(
      new URL('/staff/auth/login', PORTAL_URL).href,
      {
        data: getStaffCredentials(role),
        failOnStatusCode: true,
      },
    );
  }

  /** Opens a route of the panel, such as `/members/create`. */
  async open(path: string): Promise<void> {
    await this.page.goto(`${PORTAL_URL}#${path}`);
  }

  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getLink(name: string): Locator {
    return this.page.getByRole('link', { name, exact: true });
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Matches the whole label, with or without the asterisk of a required field. */
  getField(label: string): Locator {
    const escapedLabel = label.replace(/[()*+.?[\\\]^$|]/g, '\\$&');
    return this.page.getByLabel(new RegExp(`^${escapedLabel}\\s*\\*?$`));
  }

  async pressButton(name: string): Promise<void> {
    await this.getButton(name).click();
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.getField(label).fill(text);
  }

  /** Chooses from a select or a picker. */
  async chooseOption(label: string, option: string): Promise<void> {
    await this.page.getByRole('combobox', { name: label }).click();
    await this.page.getByRole('option', { name: option }).click();
  }
}
