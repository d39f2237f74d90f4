import { Box, Card, CardActionArea, Typography } from '@mui/material';
import {
  Baby,
  Banknote,
  Barcode,
  FileSpreadsheet,
  History,
  MapPin,
  QrCode,
  Users,
  type LucideIcon,
} from 'lucide-react';
import type { ReactElement } from 'react';
import { LinkBase } from 'react-admin';
import { IconDisc } from '../../components/feedback/IconDisc';
import { getUploadPath, type ImportKind } from './import-queries';

const KIND_ICONS: Partial<Record<string, LucideIcon>> = {
  members: Users,
  dependents: Baby,
  'postal-codes': MapPin,
  'fee-history': History,
  'payroll-payments': Banknote,
  'pix-payments': QrCode,
  'digital-lines': Barcode,
};

export function KindCard({ kind }: { kind: ImportKind }): ReactElement {
  return (
    <Card>
      <CardActionArea
        component={LinkBase}
        to={getUploadPath(kind.name)}
        sx={{
          display: 'flex',
          justifyContent: 'flex-start',
          alignItems: 'flex-start',
          gap: 2,
          height: '100%',
          p: 2,
          '&.Mui-focusVisible': { outlineOffset: -2 },
        }}
      >
        <IconDisc icon={KIND_ICONS[kind.name] ?? FileSpreadsheet} />
        <Box>
          <Typography fontWeight={700}>{kind.title}</Typography>
          <Typography variant="body2" color="textSecondary">
            {kind.description}
          </Typography>
        </Box>
      </CardActionArea>
    </Card>
  );
}
