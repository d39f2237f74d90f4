import type { StaffPanel } from '../support';
import demoAccounts from '../../dev/demo-accounts.json';
import { PORTAL_URL } from '../support';

/** Sections with a list, a creation form and an edit form. */
const EDITABLE_RESOURCES = [
  'members',
  'employers',
  'declaration-types',
  'professionals',
  'procedures',
  'news',
  'benefits',
  'categories',
  'locations',
  'tour-spaces',
  'leaders',
  'accounts',
];

const ACTIVE_MEMBER = `{members?q=${demoAccounts.members[0]!.cpf}}`;

/** Routes by screenshot name. `{list}` stands for the id of the first item of `/staff/<list>`. */
export const PANEL_ROUTES: Record<string, string> = {
  dashboard: '/',
  'not-found': '/unknown',
  ...Object.fromEntries(
    EDITABLE_RESOURCES.flatMap(name => [
      [name, `/${name}`],
      [`${name}-edit`, `/${name}/{${name}}`],
      [`${name}-create`, `/${name}/create`],
    ]),
  ),
  'members-show': `/members/${ACTIVE_MEMBER}/show`,
  'members-show-dependents': `/members/${ACTIVE_MEMBER}/show/dependents`,
  'members-show-declarations': `/members/${ACTIVE_MEMBER}/show/declarations`,
  'members-show-fees': `/members/${ACTIVE_MEMBER}/show/fees`,
  'members-show-statement': `/members/${ACTIVE_MEMBER}/show/statement`,
  applications: '/applications',
  'applications-show': '/applications/{applications}/show',
  agreement: '/agreement',
  declarations: '/declarations',
  'declarations-show': '/declarations/{declarations}/show',
  imports: '/imports',
  'imports-create': '/imports/create?kind=members',
  'imports-show': '/imports/{imports}/show',
  'partner-keys': '/partner-keys',
  'deletion-requests': '/deletion-requests',
  agenda: '/agenda',
  slots: '/slots',
  appointments: '/appointments',
  'schedule-blocks': '/schedule-blocks',
  'schedule-blocks-show': '/schedule-blocks/{schedule-blocks}/show',
  treasury: '/treasury',
  fees: '/fees',
  'fees-show-overdue': '/fees/{fees?status=overdue}/show',
  'fees-show-paid': '/fees/{fees?status=paid}/show',
  remittances: '/remittances',
  'return-imports': '/return-imports',
  slips: '/slips',
  payments: '/payments',
  'treasury-settings': '/treasury-settings',
  notices: '/notices',
  pages: '/pages',
  'pages-edit': '/pages/{pages}',
  'audit-entries': '/audit-entries',
  union: '/union',
};

function getStaffUrl(path: string): string {
  return new URL(`/staff/${path}`, PORTAL_URL).href;
}

export async function readItems<Item = { id: string }>(
  panel: StaffPanel,
  listPath: string,
): Promise<Item[]> {
  const response = await panel.page.request.get(getStaffUrl(listPath), {
    failOnStatusCode: true,
  });
  return (await response.json()).items;
}

export async function resolveRoute(
  panel: StaffPanel,
  route: string,
): Promise<string> {
  const [placeholder, listPath] = route.match(/\{(.+)\}/) ?? [];
  if (!placeholder) {
    return route;
  }
  const [item] = await readItems(panel, listPath!);
  return route.replace(placeholder, item!.id);
}

/** Creates the records that the demo data lacks: an unfinished import and a schedule block. */
export async function createMissingRecords(panel: StaffPanel): Promise<void> {
  const { request } = panel.page;
  if ((await readItems(panel, 'imports')).length === 0) {
    const csv = 'Nome;CPF;Cargo\nCecília Brandão;390.533.447-05;Caixa\n';
    await request.post(getStaffUrl('import-kinds/members/imports'), {
      multipart: {
        file: {
          name: 'socios.csv',
          mimeType: 'text/csv',
          buffer: Buffer.from(csv),
        },
      },
      failOnStatusCode: true,
    });
  }
  if ((await readItems(panel, 'schedule-blocks')).length === 0) {
    const [professional] = await readItems(panel, 'professionals');
    const day = `${new Date().getFullYear() + 1}-07-01`;
    await request.post(getStaffUrl('schedule-blocks'), {
      data: {
        professionalId: professional!.id,
        startsAt: `${day}T00:00:00-03:00`,
        endsAt: `${day}T23:59:00-03:00`,
        reason: 'Congresso',
      },
      failOnStatusCode: true,
    });
  }
}
