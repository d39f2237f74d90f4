import type { Schemas } from '../api/client';

export type StaffRole = Schemas['StaffRole'];

export const ROLE_LABELS: Record<StaffRole, string> = {
  administrator: 'Administração',
  front_desk: 'Atendimento',
  clinic: 'Clínica',
  treasury: 'Tesouraria',
  communications: 'Comunicação',
};

export interface RoleRestricted {
  /** The roles allowed besides `administrator`. The server enforces its own list. */
  roles: StaffRole[];
}

export function isRoleAllowed(
  role: StaffRole | null,
  allowedRoles: StaffRole[],
): boolean {
  return (
    role === 'administrator' || (role !== null && allowedRoles.includes(role))
  );
}

export function filterByRole<Entry extends RoleRestricted>(
  entries: Entry[],
  role: StaffRole | null,
): Entry[] {
  return entries.filter(entry => isRoleAllowed(role, entry.roles));
}
