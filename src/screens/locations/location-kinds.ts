import Building from 'lucide-react-native/icons/building';
import Store from 'lucide-react-native/icons/store';
import TreePalm from 'lucide-react-native/icons/tree-palm';

import type { IconComponent } from '../../components';
import type { LocationKind } from '../../services/api';
import type { Tone } from '../../themes';

export const locationKinds: Record<
  LocationKind,
  { icon: IconComponent; tone: Tone }
> = {
  headquarters: { icon: Building, tone: 'success' },
  branch: { icon: Store, tone: 'info' },
  leisure: { icon: TreePalm, tone: 'warning' },
};
