import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import { deviceFiles } from '../../../src/platform/native/device-files';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-blob-util', () => {
  const fetch = jest.fn();
  return {
    fetch,
    config: () => ({ fetch }),
    wrap: path => `ReactNativeBlobUtil-file://${path}`,
    fs: {
      dirs: {
        CacheDir: '/cache',
        DocumentDir: '/docs',
        PictureDir: '/pictures',
      },
      ls: async () => ['first', 'second'],
      exists: jest.fn(),
      mv: jest.fn(),
      unlink: jest.fn(),
      writeFile: jest.fn(),
    },
  };
});

const FILE_URL = 'https://api.test/files/1';
const SLIP = { name: 'boleto.pdf', mimeType: 'application/pdf' };

function respondWithStatus(status) {
  BlobUtil.fetch.mockResolvedValue({
    info: () => ({ status }),
  });
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.useRealTimers());

test('downloads into the cache directory', async () => {
  respondWithStatus(200);

  expect(await deviceFiles.downloadFile(FILE_URL, SLIP)).toEqual({
    ...SLIP,
    uri: 'file:///cache/boleto.pdf',
  });
});

test.each([
  [true, { ...SLIP, uri: 'file:///cache/boleto.pdf' }],
  [false, null],
])(
  'findFile for a file whose existence is %s',
  async (exists, expectedFile) => {
    BlobUtil.fs.exists.mockResolvedValueOnce(exists);

    expect(await deviceFiles.findFile(SLIP)).toEqual(expectedFile);
  },
);

test('a failed download is not kept', async () => {
  respondWithStatus(503);

  await expect(deviceFiles.downloadFile(FILE_URL, SLIP)).rejects.toMatchObject({
    status: 503,
  });

  expect(BlobUtil.fs.mv).not.toHaveBeenCalled();
});

test('a file name keeps its accented letters, without the accents', async () => {
  respondWithStatus(200);

  const file = await deviceFiles.downloadFile(FILE_URL, {
    ...SLIP,
    name: 'História.pdf',
  });

  expect(file.uri).toBe('file:///cache/Historia.pdf');
});

test('a file name cannot leave the cache directory', async () => {
  await deviceFiles.saveTextFile('{}', {
    name: '../dados 01/2027.json',
    mimeType: 'application/json',
  });

  expect(BlobUtil.fs.writeFile).toHaveBeenCalledWith(
    '/cache/.._dados_01_2027.json',
    '{}',
    'utf8',
  );
});

test('an HTTP error rejects with its status', async () => {
  respondWithStatus(403);

  await expect(deviceFiles.downloadFile(FILE_URL, SLIP)).rejects.toMatchObject({
    name: 'FileTransferError',
    status: 403,
  });
});

test('a stalled download is cancelled after a minute', async () => {
  jest.useFakeTimers();
  let cancel;
  const transfer = new Promise((_resolve, reject) => (cancel = reject));
  BlobUtil.fetch.mockReturnValue(Object.assign(transfer, { cancel }));

  const download = deviceFiles.downloadFile(FILE_URL, SLIP);
  jest.advanceTimersByTime(60_000);

  await expect(download).rejects.toMatchObject({ status: null });
});

test('uploads a photo from its decoded path', async () => {
  respondWithStatus(204);

  await deviceFiles.uploadPhoto(FILE_URL, 'file:///tmp/my%20photo.jpg');

  const [method, , , parts] = BlobUtil.fetch.mock.lastCall;
  expect(method).toBe('PUT');
  expect(parts).toMatchObject([
    { name: 'file', data: 'ReactNativeBlobUtil-file:///tmp/my photo.jpg' },
  ]);
});

test('dismissing the share sheet is not an error', async () => {
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
  });

  await expect(
    deviceFiles.shareFile({ ...SLIP, uri: 'file:///cache/boleto.pdf' }),
  ).resolves.toBeUndefined();
});

test('erases downloads and cropped photos even if one entry is protected', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  BlobUtil.fs.unlink.mockRejectedValueOnce(new Error('Permission denied'));

  await deviceFiles.eraseAllFiles();

  expect(BlobUtil.fs.unlink.mock.calls.flat()).toEqual([
    '/cache/first',
    '/cache/second',
    '/pictures/first',
    '/pictures/second',
  ]);
});
