import type { Locator } from '@playwright/test';

import { expect, test, type MemberApp } from './support';

async function openMap(app: MemberApp): Promise<void> {
  await app.launch();
  await app.pressTab('More');
  await app.pressButton(/^Where we are/);
}

function getHeadquartersPin(app: MemberApp): Locator {
  return app.page.getByLabel('Sede central', { exact: true });
}

async function readPinOffset(app: MemberApp): Promise<number> {
  const box = await getHeadquartersPin(app).boundingBox();
  return box!.x + box!.width / 2 - app.page.viewportSize()!.width / 2;
}

test('a pin opens the details of its location', async ({ app }) => {
  await openMap(app);

  await getHeadquartersPin(app).click();

  await expect(app.getText(/^Rua do Comércio/)).toBeVisible();
  await expect(app.getButton('Directions')).toBeVisible();
});

test('dragging the map moves the pins with it', async ({ app, page }) => {
  await openMap(app);
  await expect.poll(() => readPinOffset(app)).toBeCloseTo(0, 0);

  await page.mouse.move(120, 420);
  await page.mouse.down();
  await page.mouse.move(220, 420, { steps: 10 });

  await expect.poll(() => readPinOffset(app)).toBeGreaterThan(70);
});

test('zooming in loads more detailed tiles', async ({ app, page }) => {
  await openMap(app);
  await expect(page.locator('img[src*="/light/14/"]').first()).toBeAttached();

  await app.pressButton('Zoom in');

  await expect(page.locator('img[src*="/light/15/"]').first()).toHaveJSProperty(
    'naturalWidth',
    512,
  );
});

test('My location marks the position on the map', async ({ app, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: -22.21, longitude: -47.4 });
  await openMap(app);

  await app.pressButton('My location');

  await expect(app.page.getByLabel('You are here')).toBeInViewport();
  await expect(app.getText('Headquarters · 1.2 km away')).toBeVisible();
});
