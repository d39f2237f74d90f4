import { expect } from '@playwright/test';

import { PANEL_VIEWPORT, StaffPanel } from '../support';
import { simulateDataState } from './capture';
import { PortalCamera, test } from './portal-camera';
import {
  createMissingRecords,
  PANEL_ROUTES,
  resolveRoute,
} from './portal-screens';

const STAFF_READ_PATTERN = /\/staff\/(?!auth)/;
/** Leaves out the import kinds, which no union can empty. */
const STAFF_RECORDS_PATTERN = /\/staff\/(?!auth|import-kinds)/;
const NARROW_MONITOR_WIDTH = 1024;

/** Pages that read no list look the same when every list is empty. */
const LISTLESS_SCREEN_PATTERN = /-(create|edit|show)$|^fees-show/;

async function openPanel(panel: StaffPanel): Promise<void> {
  await panel.signIn('administrator');
  await createMissingRecords(panel);
  // This page reads nothing, so no later page finds its data in the cache.
  await panel.open(PANEL_ROUTES['not-found']!);
  await panel.getLink('Início').waitFor();
}

/** Captures the dialog of each button of the page whose label is not in `capturedLabels`. */
async function captureDialogs(
  panel: StaffPanel,
  camera: PortalCamera,
  screenName: string,
  capturedLabels: Set<string>,
): Promise<void> {
  const buttons = panel.page.locator(
    'main [aria-haspopup=dialog]:enabled:visible',
  );
  for (const [index, label] of (await buttons.allInnerTexts()).entries()) {
    if (label && !capturedLabels.has(label)) {
      capturedLabels.add(label);
      await buttons.nth(index).click();
      const slug = label.toLowerCase().replaceAll(' ', '-');
      await camera.captureColorSchemes(`${screenName}-${slug}`, ['light']);
      await panel.page.keyboard.press('Escape');
      await expect(panel.page.getByRole('dialog')).toBeHidden();
    }
  }
}

test.use({ viewport: PANEL_VIEWPORT });

test('panel loaded', async ({ page }) => {
  const panel = new StaffPanel(page);
  const camera = new PortalCamera(page, 'panel', 'loaded');
  await openPanel(panel);
  for (const [name, route] of Object.entries(PANEL_ROUTES)) {
    await panel.open(await resolveRoute(panel, route));
    await camera.captureColorSchemes(name);
    await camera.captureNarrow(name, NARROW_MONITOR_WIDTH);
  }
});

test('panel dialogs', async ({ page }) => {
  const panel = new StaffPanel(page);
  const camera = new PortalCamera(page, 'panel', 'dialogs');
  const capturedLabels = new Set<string>();
  await openPanel(panel);
  for (const [name, route] of Object.entries(PANEL_ROUTES)) {
    await panel.open(await resolveRoute(panel, route));
    await camera.waitUntilSettled();
    await captureDialogs(panel, camera, name, capturedLabels);
  }
});

for (const state of ['loading', 'empty', 'error', 'offline'] as const) {
  test(`panel ${state}`, async ({ page, context }) => {
    const panel = new StaffPanel(page);
    const dataState = state === 'offline' ? 'error' : state;
    const camera = new PortalCamera(page, 'panel', state, dataState);
    await openPanel(panel);
    const routes = await Promise.all(
      Object.entries(PANEL_ROUTES)
        .filter(
          ([name]) => state !== 'empty' || !LISTLESS_SCREEN_PATTERN.test(name),
        )
        .map(async ([name, route]) => [name, await resolveRoute(panel, route)]),
    );
    if (state === 'offline') {
      await context.setOffline(true);
    } else {
      const pattern =
        state === 'empty' ? STAFF_RECORDS_PATTERN : STAFF_READ_PATTERN;
      await simulateDataState(page, pattern, state);
    }
    for (const [name, route] of routes) {
      await panel.open(route!);
      // These states share a few components, so axe samples them.
      const isSampled = ['dashboard', 'members', 'members-edit'].includes(
        name!,
      );
      await camera.captureColorSchemes(name!, isSampled ? undefined : []);
    }
  });
}
