import { expect, type Locator, type Page } from '@playwright/test';

import type { Settings } from '../../src/redux/settings-slice';
import { PREVIEW_URL } from './environment';
import type { TestMember } from './members';

/** Drives the app's browser preview, in English. */
export class MemberApp {
  constructor(readonly page: Page) {}

  /** Opens the app for the first time, past the tutorial and the notification prompt unless `settings` says otherwise. */
  async launch(
    settings: Partial<Settings> = {},
    url = PREVIEW_URL,
  ): Promise<void> {
    const storedSettings = JSON.stringify({
      settings: JSON.stringify({
        tutorialSeen: true,
        notificationPromptSeen: true,
        ...settings,
      }),
    });
    await this.page.addInitScript(value => {
      localStorage['balcao.public.persist:root'] ??= value;
    }, storedSettings);
    await this.page.goto(url);
  }

  async relaunch(): Promise<void> {
    await this.page.reload();
  }

  /** Launches the app and signs in from Home, where it ends. */
  async signIn(
    member: Pick<TestMember, 'cpf' | 'password'>,
    settings?: Partial<Settings>,
  ): Promise<void> {
    await this.launch(settings);
    await this.pressButton('Sign in');
    await this.submitCredentials(member);
    await expect(this.getButton('Restricted Area')).toBeVisible();
  }

  async submitCredentials({
    cpf,
    password,
  }: Pick<TestMember, 'cpf' | 'password'>): Promise<void> {
    await this.fillField('CPF', cpf);
    await this.fillField('Password', password);
    await this.pressButton('Sign in');
  }

  /** The setting survives `relaunch`, as on a phone. */
  async setAirplaneMode(isEnabled: boolean): Promise<void> {
    await this.page.evaluate(value => {
      localStorage.setItem('balcao.airplaneMode', value);
      dispatchEvent(new Event('storage'));
    }, String(isEnabled));
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Matches the current screen only: the screens below it stay in the page, hidden. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getField(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async pressTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.getField(label).fill(text);
  }
}
