import {
  LinearProgress,
  Table,
  TableBody,
  TableCell,
  TableHead,
  TableRow,
} from '@mui/material';
import type { ReactElement } from 'react';
import type { Schemas } from '../../api/client';
import { TitleCell } from '../../components/fields/TitleCell';
import { formatCount, formatMoney } from '../../utils/formats';
import { getFilteredListPath } from '../../utils/paths';

interface EmployerArrearsTableProps {
  /** The largest arrears first. */
  employers: Schemas['EmployerArrears'][];
}

export function EmployerArrearsTable({
  employers,
}: EmployerArrearsTableProps): ReactElement {
  const largestAmount = Number(employers[0]?.overdueAmount);
  return (
    <Table size="small">
      <TableHead>
        <TableRow>
          <TableCell colSpan={2}>Empresa</TableCell>
          <TableCell align="right">Mensalidades</TableCell>
          <TableCell align="right">Folha não repassada</TableCell>
          <TableCell align="right">Total vencido</TableCell>
        </TableRow>
      </TableHead>
      <TableBody>
        {employers.map(({ employerId, ...arrears }) => (
          <TableRow key={employerId}>
            <TableCell>
              <TitleCell
                title={arrears.employerName ?? 'Sem empresa'}
                to={
                  employerId
                    ? getFilteredListPath('fees', {
                        employerId,
                        status: 'overdue',
                      })
                    : undefined
                }
              />
            </TableCell>
            <TableCell width="25%">
              <LinearProgress
                aria-hidden
                variant="determinate"
                value={(100 * Number(arrears.overdueAmount)) / largestAmount}
                sx={{
                  '& .MuiLinearProgress-bar': { bgcolor: 'tokens.coral' },
                }}
              />
            </TableCell>
            <TableCell align="right">{formatCount(arrears.feeCount)}</TableCell>
            <TableCell align="right">
              {formatMoney(arrears.payrollAmount)}
            </TableCell>
            <TableCell align="right">
              {formatMoney(arrears.overdueAmount)}
            </TableCell>
          </TableRow>
        ))}
      </TableBody>
    </Table>
  );
}
