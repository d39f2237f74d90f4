import {
  api,
  createFileUpload,
  unwrapData,
  type Schemas,
} from '../../../api/client';

export type UploadedFile = Schemas['UploadedFile'];

export function uploadFile(
  purpose: Schemas['FilePurpose'],
  file: File,
): Promise<UploadedFile> {
  return unwrapData(
    api.POST('/staff/content-files', {
      params: { query: { purpose } },
      ...createFileUpload(file),
    }),
  );
}
