import { useLocation, useNavigate } from 'react-admin';
import { getUnionToday } from '../../utils/dates';

export const ALL_PROFESSIONALS = 'all';

export interface AgendaFilter {
  day: string;
  professionalId: string;
}

export function getAgendaPath(filter: Partial<AgendaFilter>): string {
  return `/agenda?${new URLSearchParams(filter)}`;
}

/** Keeps the filter in the address, so that it survives a reload and the browser's back button. */
export function useAgendaFilter(): [
  AgendaFilter,
  (filter: AgendaFilter) => void,
] {
  const navigate = useNavigate();
  const parameters = new URLSearchParams(useLocation().search);
  return [
    {
      day: parameters.get('day') ?? getUnionToday(),
      professionalId: parameters.get('professionalId') ?? ALL_PROFESSIONALS,
    },
    filter =>
      navigate(getAgendaPath(filter), {
        replace: true,
      }),
  ];
}
