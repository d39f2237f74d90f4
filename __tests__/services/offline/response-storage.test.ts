import { createMemoryStorage } from '../../../dev/fakes/memory/memory-storage';
import { ResponseStorage } from '../../../src/services/offline/response-storage';

const TWO_RESPONSES = 2500;

function buildResponse(savedAt: number, isPinned = false) {
  return { data: 'x'.repeat(1000), savedAt, isPinned };
}

test('evicts the oldest unpinned response, including one from an earlier launch', () => {
  const storage = createMemoryStorage();
  const firstLaunch = new ResponseStorage(storage, TWO_RESPONSES);
  firstLaunch.writeResponse('card', buildResponse(1, true));
  firstLaunch.writeResponse('oldest', buildResponse(2));
  firstLaunch.writeResponse('older', buildResponse(3));

  const secondLaunch = new ResponseStorage(storage, TWO_RESPONSES);
  secondLaunch.writeResponse('newest', buildResponse(4));

  expect(storage.getAllKeys().sort()).toEqual([
    'response:card',
    'response:newest',
    'response:older',
  ]);
});

test.each([
  ['truncated', '{"version":1,"data":{"na'],
  ['null', 'null'],
  ['of another version', '{"version":0,"data":{},"savedAt":1}'],
])('discards a response that is %s', (_name, storedText) => {
  const storage = createMemoryStorage();
  storage.setItem('response:card', storedText);

  expect(new ResponseStorage(storage).readResponse('card')).toBeNull();
  expect(storage.getAllKeys()).toEqual([]);
});
