import type { Settings } from '../../src/redux/settings-slice';
import type { DataState } from './capture';

const SMALL_PHONE = { width: 360, height: 740 };
const SMALLEST_PHONE = { width: 320, height: 640 };

export interface AppVariant {
  name: string;
  state?: DataState;
  isOffline?: boolean;
  /** Goes offline after every screen has been opened once. */
  hasSavedCopies?: boolean;
  viewport?: { width: number; height: number };
  fontScale?: number;
  memberName?: string;
  settings?: Partial<Settings>;
  /** The demo member to sign in as, for the screens that depend on the account. */
  scenario?: string;
}

export const APP_VARIANTS: AppVariant[] = [
  ...(['light', 'dark'] as const).flatMap(theme => [
    ...(['loaded', 'loading', 'empty', 'error'] as const).map(state => ({
      name: `${state}-${theme}`,
      state,
      settings: { theme },
    })),
    { name: `offline-${theme}`, isOffline: true, settings: { theme } },
    {
      name: `offline-saved-${theme}`,
      isOffline: true,
      hasSavedCopies: true,
      settings: { theme },
    },
  ]),
  { name: 'english', viewport: SMALL_PHONE, settings: { language: 'en' } },
  {
    name: 'narrow-long-name',
    viewport: SMALLEST_PHONE,
    memberName: 'Maria Aparecida dos Santos Albuquerque Vasconcelos Gonçalves',
  },
  { name: 'large-text', viewport: SMALL_PHONE, fontScale: 2 },
  ...['new', 'expired', 'suspended', 'payroll'].map(scenario => ({
    name: `member-${scenario}`,
    scenario,
  })),
];
