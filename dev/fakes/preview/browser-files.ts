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

function readDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Files are object URLs, and sharing one is a browser download. */
export function createBrowserFiles(): Files {
  const objectUrls: string[] = [];

  function storeFile(blob: Blob, description: FileDescription): LocalFile {
    const uri = URL.createObjectURL(blob);
    objectUrls.push(uri);
    return { ...description, uri };
  }

  const downloadFile: Files['downloadFile'] = async (url, description) =>
    storeFile(await transferBlob(url), description);

  return {
    downloadFile,
    // The browser's HTTP cache keeps the response.
    downloadImmutableFile: downloadFile,
    downloadDataUri: async url => readDataUri(await transferBlob(url)),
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
      objectUrls.splice(0).forEach(uri => URL.revokeObjectURL(uri));
    },
  };
}
