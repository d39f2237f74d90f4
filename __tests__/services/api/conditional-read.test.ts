import { loadStore } from '../../../src/redux/load-store';
import { generatedApi } from '../../../src/services/api';
import { buildCard } from '../../support/sample-data';
import { createDevice } from '../../support/test-device';

/** Each call of the result launches a store and reads the card, which has the given ETag. */
async function createCardReader() {
  const { platform, api } = await createDevice({ signedIn: true });
  const statuses: number[] = [];

  async function readCard(etag: string, name: string) {
    api.setReply('GET /me/card', buildCard({ name }));
    const store = await loadStore(platform, async config => {
      const response = await api.adapter(config);
      const isUnchanged = config.headers.get('If-None-Match') === etag;
      statuses.push(isUnchanged ? 304 : 200);
      return isUnchanged
        ? { ...response, status: 304, data: '' }
        : { ...response, headers: { etag } };
    });
    const card = await store
      .dispatch(
        generatedApi.endpoints.getCard.initiate(undefined, {
          forceRefetch: true,
        }),
      )
      .unwrap();
    return card.member.name;
  }
  return { platform, statuses, readCard };
}

test('a 304 after a relaunch yields the saved body', async () => {
  const { statuses, readCard } = await createCardReader();
  await readCard('"first"', 'Mariana');

  expect(await readCard('"first"', 'Not sent')).toBe('Mariana');
  expect(statuses).toEqual([200, 304]);
});

test('a changed response replaces the saved body', async () => {
  const { readCard } = await createCardReader();
  await readCard('"first"', 'Mariana');
  await readCard('"second"', 'Mariana Rocha');

  expect(await readCard('"second"', 'Not sent')).toBe('Mariana Rocha');
});

test('the saved body stays out of the public storage', async () => {
  const { platform, readCard } = await createCardReader();

  await readCard('"first"', 'Mariana');

  expect(platform.publicStorage.getAllKeys()).toEqual(['persist:root']);
});
