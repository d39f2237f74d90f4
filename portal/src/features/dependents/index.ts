import type { Feature } from '../feature';
import { MemberDependents } from './MemberDependents';

export const dependentsFeature: Feature = {
  memberTabs: [
    {
      path: 'dependents',
      label: 'Dependentes',
      roles: ['front_desk'],
      component: MemberDependents,
    },
  ],
};
