import { Platform } from 'react-native';
import BlobUtil, {
  type FetchBlobResponse,
  type StatefulPromise,
} from 'react-native-blob-util';
import Share from 'react-native-share';

import { removeAccents } from '../../utils/text';
import {
  FileTransferError,
  type FileDescription,
  type Files,
  type LocalFile,
} from '../files';

const TRANSFER_TIMEOUT_MS = 60_000;

/** react-native-share can expose files only from the cache directory. */
function buildCachePath({ name }: FileDescription): string {
  const asciiName = removeAccents(name).replace(/[^\w.-]/g, '_');
  return `${BlobUtil.fs.dirs.CacheDir}/${asciiName}`;
}

function describeFile(description: FileDescription): LocalFile {
  return { ...description, uri: `file://${buildCachePath(description)}` };
}

/**
 * The library resolves on an HTTP error status, and on Android it applies no
 * read timeout to a download into a file.
 */
async function awaitTransfer(
  transfer: StatefulPromise<FetchBlobResponse>,
): Promise<void> {
  const timer = setTimeout(() => transfer.cancel(), TRANSFER_TIMEOUT_MS);
  const response = await transfer.catch(() => null);
  clearTimeout(timer);

  const status = response?.info().status ?? null;
  if (status === null || status >= 300) {
    throw new FileTransferError(status);
  }
}

/** The camera, the picker and the cropper each choose their own directory. */
function listTemporaryDirectories(): string[] {
  const { CacheDir, DocumentDir, PictureDir } = BlobUtil.fs.dirs;
  // Android's PictureDir is private to the app; it is not the user's gallery.
  return [
    CacheDir,
    Platform.OS === 'ios' ? `${DocumentDir}/../tmp` : PictureDir,
  ];
}

async function emptyDirectory(directory: string): Promise<void> {
  const names = await BlobUtil.fs.ls(directory);
  await Promise.allSettled(
    names.map(name => BlobUtil.fs.unlink(`${directory}/${name}`)),
  );
}

export const deviceFiles: Files = {
  async downloadFile(url, description) {
    const path = buildCachePath(description);
    // Renamed when complete, so that an interrupted download is never found.
    const partialPath = `${path}.partial`;
    await awaitTransfer(
      BlobUtil.config({ path: partialPath }).fetch('GET', url),
    );
    if (await BlobUtil.fs.exists(path)) {
      await BlobUtil.fs.unlink(path);
    }
    await BlobUtil.fs.mv(partialPath, path);
    return describeFile(description);
  },

  async findFile(description) {
    const isStored = await BlobUtil.fs.exists(buildCachePath(description));
    return isStored ? describeFile(description) : null;
  },

  async uploadPhoto(url, uri) {
    const data = BlobUtil.wrap(decodeURI(uri.replace('file://', '')));
    await awaitTransfer(
      BlobUtil.fetch('PUT', url, { 'Content-Type': 'multipart/form-data' }, [
        { name: 'file', filename: 'photo.jpg', type: 'image/jpeg', data },
      ]),
    );
  },

  async saveTextFile(text, description) {
    await BlobUtil.fs.writeFile(buildCachePath(description), text, 'utf8');
    return describeFile(description);
  },

  async shareFile({ uri, mimeType }) {
    await Share.open({ url: uri, type: mimeType, failOnCancel: false });
  },

  async eraseAllFiles() {
    // The system owns some entries and refuses to delete them.
    await Promise.allSettled(listTemporaryDirectories().map(emptyDirectory));
  },
};
