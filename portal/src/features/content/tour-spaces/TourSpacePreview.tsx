import { Box, Link, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import type { Schemas } from '../../../api/client';
import { PanoramaViewer } from '../../../public-pages/tour/PanoramaViewer';

export function TourSpacePreview(): ReactElement {
  const { name, panorama, externalUrl } =
    useFormContext<Schemas['StaffTourSpace']>().getValues();
  if (panorama) {
    return (
      <Box m={-2} height="calc(100% + 32px)">
        <PanoramaViewer name={name} url={panorama.url} />
      </Box>
    );
  }
  if (externalUrl?.startsWith('https://')) {
    return (
      <Link href={externalUrl} target="_blank" rel="noreferrer">
        Abrir o tour em outra aba
      </Link>
    );
  }
  return (
    <Typography color="textSecondary">
      Envie a foto 360° para ver a prévia.
    </Typography>
  );
}
