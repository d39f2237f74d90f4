import React from 'react';
import OptionRow from '../list-items/OptionRow';
import type { OptionValue, SelectorProps } from '../selectors/option';
import BottomSheet, { type BottomSheetProps } from './BottomSheet';

/** A single choice. Choosing an option also calls `onClose`. */
function OptionSheet<Value extends OptionValue>({
  options,
  value,
  onChange,
  ...sheetProps
}: BottomSheetProps & SelectorProps<Value>): React.JSX.Element {
  return (
    <BottomSheet {...sheetProps}>
      {options.map(option => (
        <OptionRow
          key={option.value}
          title={option.label}
          subtitle={option.description}
          selected={option.value === value}
          onPress={() => {
            onChange(option.value);
            sheetProps.onClose();
          }}
        />
      ))}
    </BottomSheet>
  );
}

export default OptionSheet;
