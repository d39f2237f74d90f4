import sharp from 'sharp';

import { expect, test, type MemberApp } from './support';

/** A column of the left gutter, which shows only the screen's background. */
const GUTTER = { x: 2, y: 60, width: 4, height: 600 };

/** Returns the gutter's brightest channel value, from 0 (black) to 255. */
async function measureGutterBrightness(app: MemberApp): Promise<number> {
  const screenshot = await app.page.screenshot({ clip: GUTTER });
  const { channels } = await sharp(screenshot).stats();
  return Math.max(...channels.slice(0, 3).map(({ max }) => max));
}

async function expectDarkScreen(app: MemberApp, name: string): Promise<void> {
  await expect
    .poll(() => measureGutterBrightness(app), { message: name })
    .toBeLessThan(50);
}

test('every screen is dark after a relaunch', async ({ app, member }) => {
  await app.signIn(member);
  await app.pressTab('More');
  await app.pressButton(/^Settings/);
  expect(await measureGutterBrightness(app)).toBe(255);
  await app.page.getByRole('radio', { name: 'Dark' }).click();
  await expectDarkScreen(app, 'Settings');

  await app.relaunch();

  for (const tab of ['Home', 'News', 'Benefits', 'Services', 'More']) {
    await app.pressTab(tab);
    await expectDarkScreen(app, tab);
  }
  for (const row of [
    /^Virtual Tour/,
    /^About/,
    /^Settings/,
    /Restricted Area/,
  ]) {
    await app.pressButton(row);
    await expect(app.getButton('Back')).toBeVisible();
    await expectDarkScreen(app, row.source);
    await app.pressButton('Back');
  }
  await app.pressTab('Home');
  await app.pressButton('Card');
  await expect(app.getText(member.name)).toBeVisible();
  await expectDarkScreen(app, 'Card');
});
