import type { ReactElement } from 'react';
import Pdf from 'react-native-pdf';

import type { PdfViewProps } from '../pdf-view';

const FIT_WIDTH = 0;

export function NativePdfView({
  uri,
  style,
  onError,
}: PdfViewProps): ReactElement {
  return (
    <Pdf
      source={{ uri }}
      fitPolicy={FIT_WIDTH}
      trustAllCerts={false}
      style={style}
      onError={() => onError()}
    />
  );
}
