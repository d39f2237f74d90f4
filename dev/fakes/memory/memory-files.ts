import type { FileDescription, Files, LocalFile } from '../../../src/platform';

export interface MemoryFiles extends Files {
  /** Local URI to the source URL of a download, or to the saved text. */
  contents: Map<string, string>;
  uploads: { url: string; uri: string }[];
  sharedFiles: LocalFile[];
}

export function createMemoryFiles(): MemoryFiles {
  const contents: MemoryFiles['contents'] = new Map();
  const uploads: MemoryFiles['uploads'] = [];
  const sharedFiles: LocalFile[] = [];

  async function storeFile(
    content: string,
    description: FileDescription,
  ): Promise<LocalFile> {
    const uri = `file:///cache/${description.name}`;
    contents.set(uri, content);
    return { ...description, uri };
  }

  return {
    contents,
    uploads,
    sharedFiles,
    downloadFile: storeFile,
    downloadImmutableFile: storeFile,
    saveTextFile: storeFile,
    downloadDataUri: async url => `data:image/jpeg,${encodeURIComponent(url)}`,
    async uploadPhoto(url, uri) {
      uploads.push({ url, uri });
    },
    async shareFile(file) {
      sharedFiles.push(file);
    },
    eraseAllFiles: async () => contents.clear(),
  };
}
