import {
  FileTransferError,
  type FileDescription,
  type Files,
  type LocalFile,
} from '../../../src/platform';

async function transferBlob(url: string, init?: RequestInit): Promise<Blob> {
  const response = await fetch(url, init).catch(() => {
    throw new FileTransferError(null);
  });
  if (!response.ok) {
    throw new FileTransferError(response.status);
  }
  return response.blob();
}

/** Files are object URLs, and sharing one is a browser download. */
export function createBrowserFiles(): Files {
  const filesByName = new Map<string, LocalFile>();

  function storeFile(blob: Blob, description: FileDescription): LocalFile {
    const file = { ...description, uri: URL.createObjectURL(blob) };
    filesByName.set(file.name, file);
    return file;
  }

  return {
    downloadFile: async (url, description) =>
      storeFile(await transferBlob(url), description),
    findFile: async ({ name }) => filesByName.get(name) ?? null,
    saveTextFile: async (text, description) =>
      storeFile(new Blob([text], { type: description.mimeType }), description),
    async uploadPhoto(url, uri) {
      const body = new FormData();
      body.append('file', await transferBlob(uri), 'photo.jpg');
      await transferBlob(url, { method: 'PUT', body });
    },
    async shareFile({ uri, name }) {
      const anchor = document.createElement('a');
      anchor.href = uri;
      anchor.download = name;
      anchor.click();
    },
    async eraseAllFiles() {
      filesByName.forEach(({ uri }) => URL.revokeObjectURL(uri));
      filesByName.clear();
    },
  };
}
