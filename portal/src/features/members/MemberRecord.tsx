import { Alert, Stack, Tab, Tabs } from '@mui/material';
import { Pencil } from 'lucide-react';
import type { ReactElement } from 'react';
import { LinkBase, useParams } from 'react-admin';
import type { Schemas } from '../../api/client';
import { useHasRole } from '../../auth/session';
import { LinkButton } from '../../components/actions/LinkButton';
import { StatusChip } from '../../components/feedback/StatusChip';
import { PageHeader } from '../../components/pages/PageHeader';
import { RecordView } from '../../components/pages/RecordView';
import { useContributions } from '../feature';
import { AccessCodeButton } from './AccessCodeButton';
import { MEMBER_CHIPS } from './member-labels';
import { MemberDetails } from './MemberDetails';

type StaffMember = Schemas['StaffMember'];

function MemberTabs({
  member,
  canEdit,
}: {
  member: StaffMember;
  canEdit: boolean;
}): ReactElement {
  const tabs = useContributions('memberTabs');
  const { '*': tabPath } = useParams();
  const currentTab = tabs.find(tab => tab.path === tabPath);
  return (
    <>
      <Tabs
        value={currentTab?.path ?? ''}
        aria-label="Seções da ficha"
        sx={{ mb: 2 }}
      >
        {[{ path: '', label: 'Cadastro' }, ...tabs].map(({ path, label }) => (
          <Tab
            key={path}
            value={path}
            label={label}
            component={LinkBase}
            to={`/members/${member.id}/show/${path}`}
            replace
          />
        ))}
      </Tabs>
      {currentTab ? (
        <currentTab.component memberId={member.id} />
      ) : (
        <MemberDetails member={member} canEdit={canEdit} />
      )}
    </>
  );
}

function LoadedMemberRecord({ member }: { member: StaffMember }): ReactElement {
  const canEdit = useHasRole('front_desk') && !member.erasedAt;
  return (
    <>
      <PageHeader
        title={member.name}
        backTo="/members"
        description={
          <Stack direction="row" alignItems="center" gap={1}>
            Matrícula {member.registrationNumber}
            <StatusChip {...MEMBER_CHIPS[member.status]} />
          </Stack>
        }
        actions={
          canEdit && (
            <>
              <AccessCodeButton member={member} />
              <LinkButton
                to={`/members/${member.id}`}
                label="Editar"
                icon={Pencil}
                variant="contained"
              />
            </>
          )
        }
      />
      {member.erasedAt && (
        <Alert severity="info" sx={{ mb: 2 }}>
          A conta e os dados de contato foram apagados a pedido do sócio.
        </Alert>
      )}
      <MemberTabs member={member} canEdit={canEdit} />
    </>
  );
}

export function MemberRecord(): ReactElement {
  return (
    <RecordView<StaffMember>>
      {member => <LoadedMemberRecord member={member} />}
    </RecordView>
  );
}
