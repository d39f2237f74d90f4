import { Box, Stack, Typography } from '@mui/material';
import type { ReactElement } from 'react';
import type { Schemas } from '../../api/client';
import { PersonAvatar } from '../../components/fields/PersonAvatar';
import { Awning } from '../../layout/Awning';
import { getUnionToday } from '../../utils/dates';
import { CardExpiry } from './CardExpiry';

/** The top of the card that the member sees in the app. */
export function MemberCardPreview({
  member,
}: {
  member: Schemas['StaffMember'];
}): ReactElement {
  const isValid =
    member.status === 'active' && member.cardExpiry >= getUnionToday();
  return (
    <Box
      bgcolor={isValid ? 'tokens.brand' : 'tokens.brandInactive'}
      color="tokens.onBrand"
      borderRadius={2}
      overflow="hidden"
      mb={1}
    >
      <Awning scallopWidth={45} />
      <Stack gap={2.5} p={3} pt={2.5}>
        <Stack direction="row" alignItems="center" gap={2}>
          <PersonAvatar
            name={member.name}
            photoUrl={member.photoUrl}
            size={96}
          />
          <Box minWidth={0} sx={{ overflowWrap: 'anywhere' }}>
            <Typography variant="h3" component="p">
              {member.name}
            </Typography>
            <Typography variant="body2" color="tokens.onBrandMuted">
              {member.jobTitle}
            </Typography>
            <Typography variant="body2" color="tokens.onBrandMuted">
              {member.employerName}
            </Typography>
          </Box>
        </Stack>
        <Box
          display="grid"
          gridTemplateColumns="96px 1fr"
          columnGap={2}
          fontWeight={700}
        >
          <Typography variant="caption" color="tokens.onBrandMuted">
            Matrícula
          </Typography>
          <Typography variant="caption" color="tokens.onBrandMuted">
            Validade
          </Typography>
          <span>{member.registrationNumber}</span>
          <CardExpiry cardExpiry={member.cardExpiry} />
        </Box>
      </Stack>
    </Box>
  );
}
