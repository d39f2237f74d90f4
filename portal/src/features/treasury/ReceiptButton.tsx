import { Box, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import type { Schemas } from '../../api/client';
import { PrintButton } from '../../components/actions/PrintButton';
import { DetailList } from '../../components/fields/DetailList';
import { PrintSheet } from '../../components/pages/PrintSheet';
import { formatDate, formatMonth } from '../../utils/dates';
import { formatMoney } from '../../utils/formats';

/** Prints the receipt of a paid fee. */
export function ReceiptButton({
  fee,
}: {
  fee: Schemas['StaffFeeDetail'];
}): ReactElement {
  return (
    <>
      <PrintButton label="Imprimir recibo" />
      <PrintSheet title="Recibo de mensalidade">
        <DetailList
          details={{
            Sócio: fee.memberName,
            Matrícula: fee.registrationNumber,
            Competência: formatMonth(fee.referenceMonth),
            'Valor pago': formatMoney(fee.paidAmount),
            'Pago em': fee.paidAt && formatDate(fee.paidAt),
          }}
        />
        <Box width={280} mt={10} pt={0.5} borderTop={1}>
          <Typography variant="caption">Assinatura da tesouraria</Typography>
        </Box>
      </PrintSheet>
    </>
  );
}
