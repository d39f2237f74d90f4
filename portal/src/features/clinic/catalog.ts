import { useGetList, type UseGetListHookValue } from 'react-admin';
import type { Schemas } from '../../api/client';

const WHOLE_LIST = { pagination: { page: 1, perPage: 200 } };

type Professional = Schemas['ProfessionalProfile'];

export function useProfessionalsQuery(): UseGetListHookValue<Professional> {
  return useGetList<Professional>('professionals', WHOLE_LIST);
}

export function useProfessionals(): Professional[] {
  return useProfessionalsQuery().data ?? [];
}

export function useActiveProcedures(): Schemas['ProcedureDetail'][] {
  const { data = [] } = useGetList<Schemas['ProcedureDetail']>(
    'procedures',
    WHOLE_LIST,
  );
  return data.filter(procedure => procedure.active);
}
