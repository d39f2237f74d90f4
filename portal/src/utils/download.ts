import { sendRequest } from '../api/send-request';

/** Saves the response of `url` as `fileName`. Rejects with an `ApiError`. */
export async function downloadFile(
  url: string,
  fileName: string,
  method = 'GET',
): Promise<void> {
  const response = await sendRequest(new Request(url, { method }));
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await response.blob());
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
