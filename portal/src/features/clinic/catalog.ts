import { useGetList } from 'react-admin';
import type { Schemas } from '../../api/client';

const WHOLE_LIST = { pagination: { page: 1, perPage: 200 } };

export function useProfessionals(): Schemas['ProfessionalProfile'][] {
  return (
    useGetList<Schemas['ProfessionalProfile']>('professionals', WHOLE_LIST)
      .data ?? []
  );
}

export function useActiveProcedures(): Schemas['ProcedureDetail'][] {
  const { data = [] } = useGetList<Schemas['ProcedureDetail']>(
    'procedures',
    WHOLE_LIST,
  );
  return data.filter(procedure => procedure.active);
}
