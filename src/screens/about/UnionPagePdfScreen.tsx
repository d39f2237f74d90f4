import type { StaticScreenProps } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { PdfViewer } from '../../components';
import type { PageSlug } from '../../services/api';

function UnionPagePdfScreen({
  route,
}: StaticScreenProps<{ slug: PageSlug; pdfUrl: string }>): React.JSX.Element {
  const { t } = useTranslation();
  const { slug, pdfUrl } = route.params;
  const title = t(`about.pages.${slug}`);

  return (
    <PdfViewer
      isImmutable
      title={title}
      fileName={`${title}.pdf`}
      loadUrl={async () => pdfUrl}
    />
  );
}

export default UnionPagePdfScreen;
