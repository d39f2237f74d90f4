import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createErrorReply,
  openScreen,
  pressButton,
  renderApp,
} from '../../support';
import { buildArticle, buildSpan } from './sample-news';

async function openArticle(reply: object) {
  const device = await renderApp({ replies: { 'GET /news/1': reply } });
  await openScreen('NewsArticle', { articleId: '1' });
  return device;
}

test('formats the body and shows markup as text', async () => {
  const body = [
    { type: 'heading', spans: [buildSpan('O que muda')] },
    {
      type: 'list',
      ordered: true,
      items: [[buildSpan('Piso', { bold: true })], [buildSpan('<b>Vale</b>')]],
    },
  ];
  await openArticle(buildArticle('1', { body }));

  expect(
    await screen.findByRole('heading', { name: 'O que muda' }),
  ).toBeVisible();
  expect(screen.getByText('Piso')).toHaveStyle({ fontFamily: 'NotoSans-Bold' });
  expect(screen.getByText('2.')).toBeVisible();
  expect(screen.getByText('<b>Vale</b>')).toBeVisible();
});

test('opens web links in the in-app browser and other links in their app', async () => {
  const spans = [
    buildSpan('site', { href: 'https://example.org/' }),
    buildSpan('ligue', { href: 'tel:1935550100' }),
  ];
  const { platform } = await openArticle(
    buildArticle('1', { body: [{ type: 'paragraph', spans }] }),
  );

  fireEvent.press(await screen.findByRole('link', { name: 'site' }));
  fireEvent.press(screen.getByRole('link', { name: 'ligue' }));

  expect(platform.links.inAppBrowserUrls).toEqual(['https://example.org/']);
  expect(platform.links.openedUrls).toEqual(['tel:1935550100']);
});

test('opens the gallery at the pressed photo and swipes to the next', async () => {
  const galleryUrls = ['/a.webp', '/b.webp', '/c.webp'];
  await openArticle(
    buildArticle('1', { galleryUrls, galleryThumbnailUrls: galleryUrls }),
  );
  await pressButton('Photo 2 of 3');
  expect(screen.getByRole('heading', { name: 'Photo 2 of 3' })).toBeVisible();

  fireEvent(screen.getByTestId('pager'), 'pageChange', 2);

  expect(screen.getByTestId('gallery-photo').props.source.uri).toMatch(
    /\/c\.webp$/,
  );
  expect(screen.getByRole('button', { name: 'Next photo' })).toBeDisabled();
});

test('hides the saved copy of an unpublished article', async () => {
  const { api } = await openArticle(buildArticle('1'));
  await screen.findByText('Texto 1');
  await pressButton('Back');
  api.setReply('GET /news/1', createErrorReply(404, 'not_found'));

  await openScreen('NewsArticle', { articleId: '1' });

  await waitFor(() =>
    expect(screen.queryByText('Texto 1')).not.toBeOnTheScreen(),
  );
});
