import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useApiUrl } from '../../hooks/use-api-url';
import { usePlatform, type LocalFile } from '../../platform';

export interface PdfSource {
  /** The name under which the file is shared, such as `boleto-2027-01.pdf`. */
  fileName: string;
  /** Called for each attempt, so that a signed URL is always fresh. */
  loadUrl: () => Promise<string | null | undefined>;
  /** Opens an earlier download, offline too. `fileName` must then identify the content. */
  isImmutable?: boolean;
}

type PdfDownload =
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
  const canReuseFile = useRef(isImmutable);
  const isLoading = download.status === 'loading';

  const downloadFile = useEffectEvent(async () => {
    const description = { name: fileName, mimeType: 'application/pdf' };
    const storedFile =
      canReuseFile.current && (await files.findFile(description));
    if (storedFile) {
      return storedFile;
    }
    const url = await loadUrl();
    if (!url) {
      throw new Error(`The record has no URL for ${fileName}`);
    }
    return files.downloadFile(toAbsoluteUrl(url), description);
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
    markUnreadable: () => {
      canReuseFile.current = false;
      setDownload(current =>
        current.file ? { status: 'unreadable', file: current.file } : current,
      );
    },
  };
}
