import { Box, Typography } from '@mui/material';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useHasRole, useStaffAccount, useUnion } from '../auth/session';
import { FailedQueriesAlert } from '../components/feedback/FailedQueriesAlert';
import { SetupChecklist } from '../features/administration/SetupChecklist';
import { useContributions } from '../features/feature';
import { MemberQuickSearch } from '../features/members/MemberQuickSearch';
import { Awning } from './Awning';

function getGreeting(hour: number): string {
  if (hour < 12) {
    return 'Bom dia';
  }
  return hour < 18 ? 'Boa tarde' : 'Boa noite';
}

export function Dashboard(): ReactElement {
  const [firstName] = useStaffAccount().name.split(' ');
  const union = useUnion();
  const tiles = useContributions('dashboardTiles');
  const canSearchMembers = useHasRole('front_desk', 'treasury');
  const now = dayjs().tz();
  return (
    <>
      <title>Início · Balcão</title>
      <Box
        bgcolor="tokens.brand"
        color="tokens.onBrand"
        borderRadius={2}
        overflow="hidden"
      >
        <Awning scallopWidth={64} />
        <Box px={{ xs: 3, md: 4 }} pt={2.5} pb={4}>
          <Typography variant="body2" color="tokens.onBrandMuted">
            {union.name} · {now.format('dddd, D [de] MMMM')}
          </Typography>
          <Typography variant="h1" mt={0.5}>
            {getGreeting(now.hour())}, {firstName}
          </Typography>
          {canSearchMembers && <MemberQuickSearch />}
        </Box>
      </Box>
      <SetupChecklist />
      <Typography variant="h3" component="h2" mt={4} mb={2}>
        Para hoje
      </Typography>
      <FailedQueriesAlert />
      <Box
        display="grid"
        gap={2}
        gridTemplateColumns="repeat(auto-fill, minmax(240px, 1fr))"
      >
        {tiles.map(({ name, component: Tile }) => (
          <Tile key={name} />
        ))}
      </Box>
    </>
  );
}
