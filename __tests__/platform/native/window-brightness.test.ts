import { createScreenBrightness } from '../../../src/platform/native/window-brightness';

const FOLLOW_SYSTEM = -1;
let mockLevel;

jest.mock('@adrianso/react-native-device-brightness', () => ({
  getBrightnessLevel: async () => mockLevel,
  setBrightnessLevel: async level => {
    mockLevel = level;
  },
}));

beforeEach(() => {
  mockLevel = FOLLOW_SYSTEM;
});

test('maximizes the brightness', async () => {
  await createScreenBrightness().maximize();

  expect(mockLevel).toBe(1);
});

test('restores the original level after maximizing twice', async () => {
  const brightness = createScreenBrightness();

  await brightness.maximize();
  await brightness.maximize();
  await brightness.restore();

  expect(mockLevel).toBe(FOLLOW_SYSTEM);
});

test('restores when the card closes before maximizing has finished', async () => {
  const brightness = createScreenBrightness();

  await Promise.all([brightness.maximize(), brightness.restore()]);

  expect(mockLevel).toBe(FOLLOW_SYSTEM);
});
