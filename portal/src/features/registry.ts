import { administrationFeature } from './administration';
import { contentFeature } from './content';
import { employersFeature } from './employers';
import type { Feature } from './feature';
import { membersFeature } from './members';
import { partnerKeysFeature } from './partner-keys';

/** Menu entries, dashboard tiles and member tabs appear in this order. */
export const features: Feature[] = [
  membersFeature,
  employersFeature,
  partnerKeysFeature,
  contentFeature,
  administrationFeature,
];
