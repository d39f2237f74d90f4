import type { StaticScreenProps } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { PdfViewer } from '../../components';
import { useLazyGetDeclarationQuery } from '../../services/api';

const FILE_ID_LENGTH = 8;

function DeclarationPdfScreen({
  route,
}: StaticScreenProps<{ declarationId: string }>): React.JSX.Element {
  const { t } = useTranslation();
  const [getDeclaration] = useLazyGetDeclarationQuery();
  const fileId = route.params.declarationId.slice(0, FILE_ID_LENGTH);

  return (
    <PdfViewer
      isImmutable
      title={t('declarations.pdfTitle')}
      fileName={`declaracao-${fileId}.pdf`}
      loadUrl={async () =>
        (await getDeclaration(route.params).unwrap()).fileUrl
      }
    />
  );
}

export default DeclarationPdfScreen;
