import { expect, PREVIEW_URL, test } from './support';

test('the tutorial appears on the first launch only', async ({ app }) => {
  const firstCard = app.getText('Your card, always at hand');
  await app.page.goto(PREVIEW_URL);
  await expect(firstCard).toBeVisible();

  await app.pressButton('Skip');
  await expect(app.getText('Latest news')).toBeVisible();
  await app.relaunch();

  await expect(app.getText('Latest news')).toBeVisible();
  await expect(firstCard).toHaveCount(0);
});
