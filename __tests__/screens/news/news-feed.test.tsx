import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import {
  fillField,
  pressButton,
  pressTab,
  relaunchApp,
  renderApp,
  setAirplaneMode,
  TIMEOUT_REPLY,
} from '../../support';
import { buildArticle, buildFeed } from './sample-news';

const CATEGORIES = { items: [{ id: 'camp', name: 'Colônia' }] };

function replyWithFeed({ params }) {
  if (params.search) {
    return buildFeed([]);
  }
  if (params.categoryId === 'camp') {
    return buildFeed([buildArticle('da colônia')]);
  }
  return params.cursor === 'second-page'
    ? buildFeed([buildArticle('antiga')])
    : buildFeed([buildArticle('recente')], 'second-page');
}

async function openNewsTab() {
  const device = await renderApp({
    replies: { 'GET /news': replyWithFeed, 'GET /categories': CATEGORIES },
  });
  await pressButton('See all');
  await screen.findByText('Notícia recente');
  return device;
}

async function scrollToEnd() {
  await act(async () =>
    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached'),
  );
}

test("Home requests five articles and dates them by the union's day", async () => {
  const articles = [
    '2027-01-10T00:05:00-03:00',
    '2027-01-09T23:55:00-03:00',
    '2027-01-05T10:00:00-03:00',
    '2026-12-20T10:00:00-03:00',
  ].map(publishedAt => buildArticle(publishedAt, { publishedAt }));
  const { api } = await renderApp({
    replies: { 'GET /news': buildFeed(articles) },
  });

  expect(await screen.findByText('Clube · today')).toBeVisible();
  expect(screen.getByText('Clube · yesterday')).toBeVisible();
  expect(screen.getByText('Clube · 5 Jan')).toBeVisible();
  expect(screen.getByText('Clube · 20 Dec 2026')).toBeVisible();
  expect(api.getRequests('GET /news')[0].params).toEqual({ limit: 5 });
});

test('filters by category', async () => {
  await openNewsTab();

  await pressTab('Colônia');

  expect(await screen.findByText('Notícia da colônia')).toBeVisible();
  expect(screen.queryByText('Notícia recente')).toBeNull();
});

test('sends one search after typing pauses', async () => {
  const { api } = await openNewsTab();
  await pressButton('Search');

  await fillField('Search news', 'pi');
  await fillField('Search news', 'piso ');
  await act(() => jest.advanceTimersByTimeAsync(500));

  expect(await screen.findByText('Nothing found')).toBeVisible();
  const searches = api
    .getRequests('GET /news')
    .map(({ params }) => params.search);
  expect(searches.filter(Boolean)).toEqual(['piso']);
});

test('offers a retry when the next page fails', async () => {
  const { api } = await openNewsTab();
  api.setReply('GET /news', TIMEOUT_REPLY);
  await scrollToEnd();
  await screen.findByText('Could not load more.');
  api.setReply('GET /news', replyWithFeed);

  await pressButton('Retry');

  expect(await screen.findByText('Notícia antiga')).toBeVisible();
});

test('shows every loaded page after an offline relaunch', async () => {
  const device = await openNewsTab();
  await scrollToEnd();
  await screen.findByText('Notícia antiga');

  await setAirplaneMode(device, true);
  await relaunchApp(device);
  await pressTab('News');

  expect(await screen.findByText('Notícia antiga')).toBeVisible();
  expect(screen.getByText('Notícia recente')).toBeVisible();
});
