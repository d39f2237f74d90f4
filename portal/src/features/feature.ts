import type { LucideIcon } from 'lucide-react';
import { createContext, use, type ComponentType } from 'react';
import type { ResourceProps } from 'react-admin';
import { filterByRole, type RoleRestricted } from '../auth/roles';
import { useStaffAccount } from '../auth/session';

/** The sidebar's groups, in display order. */
export const DEPARTMENT_LABELS = {
  frontDesk: 'Atendimento',
  clinic: 'Clínica',
  treasury: 'Tesouraria',
  communications: 'Comunicação',
  administration: 'Administração',
};

export type Department = keyof typeof DEPARTMENT_LABELS;

/**
 * A react-admin resource, routed at `/<name>` and read from `/staff/<name>`.
 * A page that is not a table of records is a section with only `list`.
 */
export interface Section extends ResourceProps, RoleRestricted {
  menu?: { department: Department; label: string; icon: LucideIcon };
  /** For a section without `menu`: the section whose menu entry stays highlighted. */
  parentName?: string;
}

export interface DashboardEntry extends RoleRestricted {
  name: string;
  component: ComponentType;
}

/** A tab of the member's record, routed at `/members/<id>/show/<path>`. */
export interface MemberTab extends RoleRestricted {
  path: string;
  label: string;
  component: ComponentType<{ memberId: string }>;
}

/** A button in the header of the member list. */
export interface MemberListAction extends RoleRestricted {
  name: string;
  component: ComponentType;
}

interface Contributions {
  sections: Section;
  dashboardTiles: DashboardEntry;
  memberTabs: MemberTab;
  memberListActions: MemberListAction;
}

/** Everything that one feature adds to the panel. */
export type Feature = {
  [Kind in keyof Contributions]?: Contributions[Kind][];
};

export const FeaturesContext = createContext<Feature[]>([]);

/** Returns every feature's entries of one `kind` that the signed-in role may use. */
export function useContributions<Kind extends keyof Contributions>(
  kind: Kind,
): Contributions[Kind][] {
  const { role } = useStaffAccount();
  const entries = use(FeaturesContext).flatMap(
    (feature): Contributions[Kind][] => feature[kind] ?? [],
  );
  return filterByRole(entries, role);
}
