import React from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components';
import { useMemberCard } from '../../hooks';
import { useListDependentsQuery } from '../../services/api';
import type { Choice } from './ChoiceField';

/** The choice that stands for the member. */
export const NO_DEPENDENT = '';

export function useBeneficiaryChoices(): Choice[] {
  const { t } = useTranslation();
  const member = useMemberCard()?.member;
  const dependents = useListDependentsQuery().currentData?.items ?? [];

  return [
    {
      value: NO_DEPENDENT,
      title: t('declarations.forMe'),
      subtitle: member?.name,
      leading: member && <Avatar name={member.name} uri={member.photoUrl} />,
    },
    ...dependents.map(({ id, name, kinship, photoUrl }) => ({
      value: id,
      title: name,
      subtitle: t(`dependents.kinships.${kinship}`),
      leading: <Avatar name={name} uri={photoUrl} />,
    })),
  ];
}
