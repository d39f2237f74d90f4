import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SelectionMark, ThemedText, Touchable } from '../../components';
import {
  selectSettings,
  settingsChanged,
  useStoreDispatch,
  useStoreSelector,
} from '../../redux';
import { radius, spacing, useTheme } from '../../themes';
import ThemePreview from './ThemePreview';

const THEME_SETTINGS = ['system', 'light', 'dark'] as const;

function ThemePicker(): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useStoreDispatch();
  const selectedTheme = useStoreSelector(selectSettings).theme;

  return (
    <View role="radiogroup" aria-label={t('settings.theme')} style={styles.row}>
      {THEME_SETTINGS.map(theme => {
        const isSelected = theme === selectedTheme;
        const borderColor = isSelected ? colors.accent : colors.border;
        return (
          <Touchable
            key={theme}
            role="radio"
            aria-checked={isSelected}
            onPress={() => dispatch(settingsChanged({ theme }))}
            style={styles.option}
          >
            <View style={[styles.frame, { borderColor }]}>
              <ThemePreview theme={theme} />
              {isSelected && (
                <View style={styles.mark}>
                  <SelectionMark shape="circle" checked />
                </View>
              )}
            </View>
            <ThemedText
              variant="captionStrong"
              maxFontSizeMultiplier={1.2}
              color={isSelected ? 'success' : 'text'}
              centered
            >
              {t(`settings.themes.${theme}`)}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  option: { flex: 1, gap: spacing.sm },
  frame: { borderRadius: radius.card, borderWidth: 2, overflow: 'hidden' },
  mark: { position: 'absolute', right: 6, bottom: 6 },
});

export default ThemePicker;
