import { Box, Skeleton, Stack, Typography } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { TriangleAlert } from 'lucide-react';
import { lazy, Suspense, type ReactElement } from 'react';
import { api, unwrapData, type Schemas } from '../../api/client';
import { DownloadButton } from '../../components/actions/DownloadButton';
import { QueryView } from '../../components/feedback/QueryView';
import { DashboardTile } from '../../components/pages/DashboardTile';
import { PageHeader } from '../../components/pages/PageHeader';
import { SectionCard } from '../../components/pages/SectionCard';
import { formatMoney, formatQuantity } from '../../utils/formats';
import { getFilteredListPath } from '../../utils/paths';
import { EmployerArrearsTable } from './EmployerArrearsTable';
import { IssueMonthButton } from './IssueMonthButton';
import { WorkloadTiles } from './WorkloadTiles';

const MonthChart = lazy(() => import('./MonthChart'));

// The first tile's amount can reach millions.
const tileGridProps = {
  display: 'grid',
  gap: 2,
  gridTemplateColumns: {
    sm: '1fr 1fr',
    md: 'minmax(max-content, 1fr) 1fr 1fr 1fr',
  },
};

const skeleton = (
  <Stack role="status" aria-label="Carregando" gap={2}>
    <Box {...tileGridProps}>
      {[0, 1, 2, 3].map(index => (
        <Skeleton key={index} variant="rounded" height={150} />
      ))}
    </Box>
    <Skeleton variant="rounded" height={400} />
  </Stack>
);

function renderExportButton(report: string, fileName: string): ReactElement {
  return (
    <DownloadButton
      label="Exportar"
      size="small"
      url={`/staff/treasury/exports/${report}`}
      fileName={fileName}
    />
  );
}

function renderOverview(dashboard: Schemas['TreasuryDashboard']): ReactElement {
  return (
    <Stack gap={2}>
      <Box {...tileGridProps}>
        <DashboardTile
          label={formatQuantity(
            dashboard.overdueFeeCount,
            'mensalidade vencida',
            'mensalidades vencidas',
          )}
          icon={TriangleAlert}
          tone="danger"
          value={formatMoney(dashboard.overdueAmount)}
          to={getFilteredListPath('fees', { status: 'overdue' })}
        />
        <WorkloadTiles />
      </Box>
      <SectionCard
        title="Últimos 12 meses"
        description="Por competência, em reais."
        actions={renderExportButton('months', 'mensalidades-por-mes.xlsx')}
      >
        <Suspense fallback={<Skeleton variant="rounded" height={300} />}>
          <MonthChart months={dashboard.months} />
        </Suspense>
      </SectionCard>
      <SectionCard
        title="Atraso por empresa"
        actions={renderExportButton('employers', 'atraso-por-empresa.xlsx')}
      >
        {dashboard.employers.length > 0 ? (
          <EmployerArrearsTable employers={dashboard.employers} />
        ) : (
          <Typography>Nenhuma mensalidade vencida.</Typography>
        )}
      </SectionCard>
    </Stack>
  );
}

export function TreasuryOverviewPage(): ReactElement {
  const query = useQuery({
    queryKey: ['treasury-dashboard'],
    queryFn: () => unwrapData(api.GET('/staff/treasury/dashboard')),
  });
  return (
    <>
      <PageHeader
        title="Resumo financeiro"
        description="O que foi emitido, recebido e está em atraso."
        actions={<IssueMonthButton />}
      />
      <QueryView query={query} skeleton={skeleton}>
        {renderOverview}
      </QueryView>
    </>
  );
}
