import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import { CardCheckPage } from './card-check-page';
import { MemberApp } from './member-app';
import { postToApi, type MemberOptions, type TestMember } from './members';
import { PANEL_VIEWPORT, StaffPanel, type StaffRole } from './staff-panel';

interface Fixtures {
  app: MemberApp;
  /** Opens the app in a separate browser context, as on a second phone. */
  createApp: () => Promise<MemberApp>;
  /** Creates a desktop window for the staff panel, signed in if `role` is given. */
  createPanel: (role?: StaffRole) => Promise<StaffPanel>;
  cardCheck: CardCheckPage;
  /** Creates a page in a separate, watched browser context. */
  createPage: (options?: BrowserContextOptions) => Promise<Page>;
  /** A new active member, used by this test alone. */
  member: TestMember;
  createMember: (options?: MemberOptions) => Promise<TestMember>;
  /** Fails the test on a console error or an uncaught exception in a watched context. */
  watchConsole: (context: BrowserContext) => void;
}

// Chromium logs each refused request, and refusals are part of the tested behaviour.
const REFUSED_REQUEST_MESSAGE = /^Failed to load resource: .* status of 4\d\d/;

export const test = base.extend<Fixtures>({
  watchConsole: [
    async ({ context: defaultContext }, use) => {
      const errors: string[] = [];
      function watchConsole(context: BrowserContext): void {
        context.on('weberror', event => errors.push(String(event.error())));
        context.on('console', message => {
          const text = message.text();
          if (
            message.type() === 'error' &&
            !REFUSED_REQUEST_MESSAGE.test(text)
          ) {
            errors.push(text);
          }
        });
      }
      watchConsole(defaultContext);
      await use(watchConsole);
      expect(errors, 'browser console errors').toEqual([]);
    },
    { auto: true },
  ],

  app: ({ page }, use) => use(new MemberApp(page)),

  createPage: async ({ browser, watchConsole }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async options => {
      const context = await browser.newContext(options);
      contexts.push(context);
      watchConsole(context);
      return context.newPage();
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  createApp: ({ createPage }, use) =>
    use(async () => new MemberApp(await createPage())),

  createPanel: ({ createPage }, use) =>
    use(async role => {
      const panel = new StaffPanel(
        await createPage({ viewport: PANEL_VIEWPORT }),
      );
      if (role) {
        await panel.signIn(role);
      }
      return panel;
    }),

  cardCheck: async ({ createPage }, use) =>
    use(new CardCheckPage(await createPage())),

  createMember: ({ request }, use) =>
    use((options = {}) => postToApi(request, '/dev/members', options)),

  member: async ({ createMember }, use) => use(await createMember()),
});

export { expect };
