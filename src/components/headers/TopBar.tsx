import React from 'react';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../themes';
import IconButton from '../buttons/IconButton';
import ThemedText from '../texts/ThemedText';

interface TopBarProps {
  title?: string;
  /** Replaces the default, `navigation.goBack`. */
  onBack?: () => void;
  actions?: React.ReactNode;
}

function TopBar({ title, onBack, actions }: TopBarProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.bar}>
      <IconButton
        icon={ChevronLeft}
        label={t('common.back')}
        onPress={onBack ?? navigation.goBack}
      />
      <View style={styles.title}>
        {title ? (
          <ThemedText
            role="heading"
            variant="section"
            centered
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </ThemedText>
        ) : null}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: spacing.sm,
  },
  title: { flex: 1 },
  actions: { flexDirection: 'row', minWidth: sizes.touchTarget },
});

export default TopBar;
