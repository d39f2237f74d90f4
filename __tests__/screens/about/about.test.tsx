import { screen } from '@testing-library/react-native';

import { openScreen, pressButton, renderApp } from '../../support';

const EMPTY_PAGE = {
  thumbnailUrl: null,
  imageUrl: null,
  pdfUrl: null,
  body: [],
  leaders: [],
};
const LEADERSHIP = {
  ...EMPTY_PAGE,
  slug: 'leadership',
  leaders: [{ id: '1', name: 'Rosa Lima', role: 'Presidenta', photoUrl: null }],
};
const BYLAWS = { ...EMPTY_PAGE, slug: 'bylaws', pdfUrl: '/media/public/1.pdf' };
const PRIVACY = { ...EMPTY_PAGE, slug: 'privacy' };

async function openAbout(pages = [LEADERSHIP, BYLAWS, PRIVACY]) {
  const device = await renderApp({
    replies: {
      'GET /pages': { items: pages },
      'GET /pages/leadership': LEADERSHIP,
      'GET /pages/bylaws': BYLAWS,
    },
  });
  await openScreen('About');
  return device;
}

test('lists only the published pages', async () => {
  await openAbout();

  expect(await screen.findByText('Bylaws')).toBeVisible();
  expect(screen.queryByText('Our history')).toBeNull();
});

test('is empty when only the privacy policy exists', async () => {
  await openAbout([PRIVACY]);

  expect(await screen.findByText('Nothing published yet')).toBeVisible();
});

test('shows the leaders with their roles', async () => {
  await openAbout();

  await pressButton(/^Leadership/);

  expect(await screen.findByText('Rosa Lima')).toBeVisible();
  expect(screen.getByText('Presidenta')).toBeVisible();
});

test('downloads the bylaws only once', async () => {
  const { platform } = await openAbout();
  const downloadFile = jest.spyOn(platform.files, 'downloadFile');
  await pressButton(/^Bylaws/);
  await pressButton('Read the document (PDF)');
  await screen.findByTestId('pdf-view');
  await pressButton('Back');

  await pressButton('Read the document (PDF)');

  await screen.findByTestId('pdf-view');
  expect(downloadFile).toHaveBeenCalledTimes(1);
});
