import { Avatar, Box, CardActionArea } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { Check } from 'lucide-react';
import type { ReactElement } from 'react';
import { LinkBase } from 'react-admin';
import { useHasRole } from '../../auth/session';
import { getToneColors } from '../../components/feedback/tones';
import { TitleCell } from '../../components/fields/TitleCell';
import { SectionCard } from '../../components/pages/SectionCard';
import { SETUP_STEPS, type SetupStep } from './setup-steps';

interface StepLinkProps {
  step: SetupStep;
  index: number;
  isComplete: boolean;
}

function StepLink({ step, index, isComplete }: StepLinkProps): ReactElement {
  const marker = (
    <Avatar
      sx={{
        fontSize: 15,
        fontWeight: 700,
        ...getToneColors(isComplete ? 'success' : 'neutral'),
      }}
    >
      {isComplete ? (
        <Check size={20} role="img" aria-label="Concluído:" />
      ) : (
        index + 1
      )}
    </Avatar>
  );
  return (
    <CardActionArea
      component={LinkBase}
      to={step.path}
      sx={{ p: 1, borderRadius: '12px' }}
    >
      <TitleCell
        title={step.title}
        caption={step.description}
        leading={marker}
      />
    </CardActionArea>
  );
}

/** Shows an administrator the setup steps until all of them are complete. */
export function SetupChecklist(): ReactElement | null {
  const isAdministrator = useHasRole();
  const { data: completions = [] } = useQuery({
    queryKey: ['setup-steps'],
    queryFn: () => Promise.all(SETUP_STEPS.map(step => step.checkCompletion())),
    enabled: isAdministrator,
  });
  if (!isAdministrator || completions.every(Boolean)) {
    return null;
  }
  const completedCount = completions.filter(Boolean).length;
  return (
    <Box mt={3}>
      <SectionCard
        title="Primeiros passos"
        description={`${completedCount} de ${SETUP_STEPS.length} concluídos. Esta lista some quando tudo estiver pronto.`}
      >
        <Box
          display="grid"
          gap={1}
          mx={-1}
          gridTemplateColumns="repeat(auto-fill, minmax(min(100%, 300px), 1fr))"
        >
          {SETUP_STEPS.map((step, index) => (
            <StepLink
              key={step.path}
              step={step}
              index={index}
              isComplete={completions[index]!}
            />
          ))}
        </Box>
      </SectionCard>
    </Box>
  );
}
