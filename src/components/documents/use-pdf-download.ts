import { useEffect, useEffectEvent, useState } from 'react';

import { useApiUrl } from '../../hooks/use-api-url';
import { usePlatform, type LocalFile } from '../../platform';

export interface PdfSource {
  /** The name under which the file is shared, such as `boleto-2027-01.pdf`. */
  fileName: string;
  /** Called for each attempt, so that a signed URL is always fresh. */
  loadUrl: () => Promise<string | null | undefined>;
  /** Keeps the file for offline use. The URL's content must never change. */
  isImmutable?: boolean;
}

export type PdfDownload =
  | { status: 'loading' | 'failed'; file?: undefined }
  | { status: 'loaded' | 'unreadable'; file: LocalFile };

interface PdfDownloadControls {
  download: PdfDownload;
  retryDownload: () => void;
  markUnreadable: () => void;
}

export function usePdfDownload({
  fileName,
  loadUrl,
  isImmutable = false,
}: PdfSource): PdfDownloadControls {
  const { files } = usePlatform();
  const toAbsoluteUrl = useApiUrl();
  const [download, setDownload] = useState<PdfDownload>({ status: 'loading' });
  const isLoading = download.status === 'loading';

  const downloadFile = useEffectEvent(async () => {
    const url = await loadUrl();
    if (!url) {
      throw new Error(`The record has no URL for ${fileName}`);
    }
    const description = { name: fileName, mimeType: 'application/pdf' };
    return isImmutable
      ? files.downloadImmutableFile(toAbsoluteUrl(url), description)
      : files.downloadFile(toAbsoluteUrl(url), description);
  });

  useEffect(() => {
    if (isLoading) {
      downloadFile().then(
        file => setDownload({ status: 'loaded', file }),
        () => setDownload({ status: 'failed' }),
      );
    }
  }, [isLoading]);

  return {
    download,
    retryDownload: () => setDownload({ status: 'loading' }),
    markUnreadable: () =>
      setDownload(current =>
        current.file ? { status: 'unreadable', file: current.file } : current,
      ),
  };
}
