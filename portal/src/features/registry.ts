import { administrationFeature } from './administration';
import { applicationsFeature } from './applications';
import { clinicFeature } from './clinic';
import { contentFeature } from './content';
import { declarationsFeature } from './declarations';
import { deletionRequestsFeature } from './deletion-requests';
import { dependentsFeature } from './dependents';
import { employersFeature } from './employers';
import type { Feature } from './feature';
import { importsFeature } from './imports';
import { membersFeature } from './members';
import { noticesFeature } from './notices';
import { partnerKeysFeature } from './partner-keys';
import { treasuryFeature } from './treasury';

/** Menu entries, dashboard tiles and member tabs appear in this order. */
export const features: Feature[] = [
  membersFeature,
  dependentsFeature,
  applicationsFeature,
  declarationsFeature,
  employersFeature,
  importsFeature,
  partnerKeysFeature,
  deletionRequestsFeature,
  clinicFeature,
  treasuryFeature,
  noticesFeature,
  contentFeature,
  administrationFeature,
];
