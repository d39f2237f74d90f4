import React from 'react';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { Tone } from '../../themes';
import Touchable from '../buttons/Touchable';
import StatusBadge from '../feedback/StatusBadge';
import IconDisc from '../icons/IconDisc';
import ThemedIcon, { type IconComponent } from '../icons/ThemedIcon';
import { rowStyles } from './row-styles';
import RowContent from './RowContent';

interface MenuRowProps {
  icon: IconComponent;
  title: string;
  onPress: () => void;
  subtitle?: string;
  badge?: { label: string; tone: Tone };
  /** Colours the icon disc. `danger` also colours the title and hides the chevron. */
  tone?: Tone;
  trailingIcon?: IconComponent;
  disabled?: boolean;
}

function MenuRow({
  icon,
  title,
  onPress,
  subtitle,
  badge,
  tone,
  trailingIcon = ChevronRight,
  disabled,
}: MenuRowProps): React.JSX.Element {
  const isDestructive = tone === 'danger';

  return (
    <Touchable
      disabled={disabled}
      onPress={() => onPress()}
      style={rowStyles.row}
    >
      <IconDisc icon={icon} tone={tone} />
      <RowContent
        title={title}
        subtitle={subtitle}
        titleColor={isDestructive ? 'danger' : 'text'}
        accessory={badge && <StatusBadge {...badge} />}
      />
      {!isDestructive && (
        <ThemedIcon icon={trailingIcon} color="textMuted" size={20} />
      )}
    </Touchable>
  );
}

export default MenuRow;
