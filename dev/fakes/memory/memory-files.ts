import type { FileDescription, Files, LocalFile } from '../../../src/platform';

export interface MemoryFiles extends Files {
  /** Local URI to the source URL of a download, or to the saved text. */
  contents: Map<string, string>;
  uploads: { url: string; uri: string }[];
  sharedFiles: LocalFile[];
}

function describeFile(description: FileDescription): LocalFile {
  return { ...description, uri: `file:///cache/${description.name}` };
}

export function createMemoryFiles(): MemoryFiles {
  const contents: MemoryFiles['contents'] = new Map();
  const uploads: MemoryFiles['uploads'] = [];
  const sharedFiles: LocalFile[] = [];

  async function storeFile(
    content: string,
    description: FileDescription,
  ): Promise<LocalFile> {
    const file = describeFile(description);
    contents.set(file.uri, content);
    return file;
  }

  return {
    contents,
    uploads,
    sharedFiles,
    downloadFile: storeFile,
    async findFile(description) {
      const file = describeFile(description);
      return contents.has(file.uri) ? file : null;
    },
    saveTextFile: storeFile,
    async uploadPhoto(url, uri) {
      uploads.push({ url, uri });
    },
    async shareFile(file) {
      sharedFiles.push(file);
    },
    eraseAllFiles: async () => contents.clear(),
  };
}
