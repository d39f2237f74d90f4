import React from 'react';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, sizes } from '../../themes';
import IconButton from '../buttons/IconButton';
import FilledInput from './FilledInput';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  autoFocus?: boolean;
}

function SearchField(props: SearchFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const { value, onChangeText, placeholder } = props;

  return (
    <FilledInput
      {...props}
      role="searchbox"
      aria-label={placeholder}
      icon={Search}
      returnKeyType="search"
      autoCorrect={false}
      maxLength={100}
      style={styles.box}
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            label={t('common.clearSearch')}
            color="textMuted"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  box: { minHeight: sizes.touchTarget, borderRadius: radius.pill },
});

export default SearchField;
