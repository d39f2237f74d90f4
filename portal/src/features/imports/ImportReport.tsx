import {
  Box,
  ButtonBase,
  Card,
  Table,
  TableBody,
  TableCell,
  TableContainer,
  TableHead,
  TableRow,
  Typography,
} from '@mui/material';
import { useState, type ReactElement } from 'react';
import type { Schemas } from '../../api/client';
import { getToneColors } from '../../components/feedback/tones';
import { formatCount } from '../../utils/formats';
import { listOutcomes, OUTCOMES, type Outcome } from './outcomes';

type SampleRow = Schemas['ImportSampleRow'];

interface OutcomeTileProps {
  outcome: Outcome;
  count: number;
  isSelected: boolean;
  onSelect: () => void;
}

function OutcomeTile({
  outcome,
  count,
  isSelected,
  onSelect,
}: OutcomeTileProps): ReactElement {
  const { label, tone } = OUTCOMES[outcome];
  return (
    <ButtonBase
      aria-pressed={isSelected}
      disabled={count === 0}
      onClick={onSelect}
      sx={{
        ...getToneColors(count > 0 ? tone : 'neutral'),
        flex: '1 1 130px',
        flexDirection: 'column',
        alignItems: 'flex-start',
        p: 2,
        borderRadius: '16px',
        border: '2px solid',
        borderColor: isSelected ? 'currentcolor' : 'transparent',
      }}
    >
      <Typography variant="h1" component="span" color="inherit">
        {formatCount(count)}
      </Typography>
      <Typography component="span" fontWeight={600} color="inherit">
        {label}
      </Typography>
    </ButtonBase>
  );
}

interface SampleTableProps {
  outcome: Outcome;
  rows: SampleRow[];
  totalCount: number;
}

function SampleTable({
  outcome,
  rows,
  totalCount,
}: SampleTableProps): ReactElement {
  const hasDetails = rows.some(row => row.detail);
  return (
    <Card>
      <TableContainer>
        <Table size="small" aria-label={OUTCOMES[outcome].label}>
          <TableHead>
            <TableRow>
              <TableCell width={80}>Linha</TableCell>
              <TableCell width={hasDetails ? '38%' : undefined}>
                No arquivo
              </TableCell>
              {hasDetails && (
                <TableCell>
                  {outcome === 'rejected' ? 'Motivo' : 'Detalhes'}
                </TableCell>
              )}
            </TableRow>
          </TableHead>
          <TableBody sx={{ overflowWrap: 'anywhere' }}>
            {rows.map(row => (
              <TableRow key={row.rowNumber}>
                <TableCell>{row.rowNumber}</TableCell>
                <TableCell>{row.summary || '—'}</TableCell>
                {hasDetails && <TableCell>{row.detail}</TableCell>}
              </TableRow>
            ))}
          </TableBody>
        </Table>
      </TableContainer>
      {totalCount > rows.length && (
        <Typography variant="body2" color="textSecondary" p={2}>
          Mostrando as primeiras {rows.length} de {formatCount(totalCount)}{' '}
          linhas.
        </Typography>
      )}
    </Card>
  );
}

interface ImportReportProps {
  counts: Schemas['ImportCounts'];
  sampleRows: SampleRow[];
}

/** The count of each outcome, and the first rows of the selected one. */
export function ImportReport({
  counts,
  sampleRows,
}: ImportReportProps): ReactElement {
  const outcomes = listOutcomes(counts);
  const [selected, setSelected] = useState(
    counts.rejected > 0 ? 'rejected' : outcomes.find(name => counts[name] > 0),
  );
  const rows = sampleRows.filter(row => row.outcome === selected);
  return (
    <>
      <Box display="flex" flexWrap="wrap" gap={1.5}>
        {outcomes.map(outcome => (
          <OutcomeTile
            key={outcome}
            outcome={outcome}
            count={counts[outcome]}
            isSelected={outcome === selected}
            onSelect={() => setSelected(outcome)}
          />
        ))}
      </Box>
      {selected && rows.length > 0 && (
        <SampleTable
          outcome={selected}
          rows={rows}
          totalCount={counts[selected]}
        />
      )}
    </>
  );
}
