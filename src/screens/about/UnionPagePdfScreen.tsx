import type { StaticScreenProps } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { PdfViewer } from '../../components';
import type { PageSlug } from '../../services/api';

const VERSION_LENGTH = 8;

function UnionPagePdfScreen({
  route,
}: StaticScreenProps<{ slug: PageSlug; pdfUrl: string }>): React.JSX.Element {
  const { t } = useTranslation();
  const { slug, pdfUrl } = route.params;
  const title = t(`about.pages.${slug}`);
  // Each upload gets a unique file name.
  const version = pdfUrl.split('/').at(-1)?.slice(0, VERSION_LENGTH);

  return (
    <PdfViewer
      isImmutable
      title={title}
      fileName={`${version}-${title}.pdf`}
      loadUrl={async () => pdfUrl}
    />
  );
}

export default UnionPagePdfScreen;
