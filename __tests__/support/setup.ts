import { setUpTests } from 'react-native-reanimated';

const START_TIME = new Date('2027-01-10T09:41:00-03:00');

setUpTests();

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
});

afterEach(() => {
  jest.clearAllTimers();
});
