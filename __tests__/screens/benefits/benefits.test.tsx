import { act, screen } from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  pressTab,
  relaunchApp,
  renderApp,
  setAirplaneMode,
} from '../../support';

const OPTICIAN = {
  id: 'optician',
  categoryId: 'health',
  category: 'Saúde',
  partnerName: 'Ótica Visão',
  discount: '25% em armações',
  logoUrl: null,
  description: 'Óculos de grau e de sol.',
  conditions: 'Não vale com outras promoções.',
  address: 'Rua do Comércio, 80',
  phone: '1935550142',
};
const SCHOOL = {
  ...OPTICIAN,
  id: 'school',
  categoryId: 'education',
  category: 'Educação',
  partnerName: 'Escola Saber',
  discount: '30% nas mensalidades',
  address: null,
  phone: null,
};

async function openBenefitsTab() {
  const device = await renderApp({
    signedIn: true,
    replies: {
      'GET /benefits': ({ params }) => ({
        items: params.search === 'oculos' ? [OPTICIAN] : [SCHOOL, OPTICIAN],
      }),
      'GET /benefits/optician': OPTICIAN,
      'GET /benefits/school': SCHOOL,
      'GET /categories': { items: [{ id: 'health', name: 'Saúde' }] },
    },
  });
  await pressTab('Benefits');
  await screen.findByText('Escola Saber');
  return device;
}

async function expectOnlyOptician() {
  await act(() => jest.advanceTimersByTimeAsync(500));
  expect(await screen.findByText('Ótica Visão')).toBeVisible();
  expect(screen.queryByText('Escola Saber')).not.toBeOnTheScreen();
}

test('filters by category', async () => {
  await openBenefitsTab();

  await pressTab('Saúde');

  await expectOnlyOptician();
});

test('searches through the API', async () => {
  await openBenefitsTab();
  await pressButton('Search');

  await fillField('Search partners', 'oculos');

  await expectOnlyOptician();
});

test('searches the saved list offline, ignoring accents', async () => {
  const device = await openBenefitsTab();
  await setAirplaneMode(device, true);
  await relaunchApp(device);
  await pressTab('Benefits');
  await pressButton('Search');

  await fillField('Search partners', 'VISAO otica');

  await expectOnlyOptician();
});

test('calls a partner and gives directions to it', async () => {
  const { platform } = await openBenefitsTab();
  await pressButton(/Ótica Visão/);

  await pressButton('Call');
  await pressButton('Directions');

  expect(platform.links.openedUrls).toEqual(['tel:+551935550142']);
  expect(platform.links.destinations).toEqual(['Rua do Comércio, 80']);
});

test('omits the contact section of a partner without one', async () => {
  await openBenefitsTab();

  await pressButton(/Escola Saber/);

  expect(
    await screen.findByText('Não vale com outras promoções.'),
  ).toBeVisible();
  expect(screen.queryByText('Where to find it')).toBeNull();
});

test('opens the card from a partner', async () => {
  await openBenefitsTab();
  await pressButton(/Ótica Visão/);

  await pressButton('Show my card');

  expect(await screen.findByText('Supermercados Boa Praça')).toBeVisible();
});

test('Retry loads the categories along with the list', async () => {
  const { api } = await renderApp();
  await pressTab('Benefits');
  await screen.findByRole('button', { name: 'Retry' });
  api.setReply('GET /benefits', { items: [OPTICIAN] });
  api.setReply('GET /categories', { items: [{ id: 'health', name: 'Saúde' }] });

  await pressButton('Retry');

  expect(await screen.findByRole('tab', { name: 'Saúde' })).toBeVisible();
});
