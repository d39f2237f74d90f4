import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { channelMarks, IconButton, ThemedText } from '../../components';
import { useExternalLinks, useUnion } from '../../hooks';
import { listChannels } from '../../services/union/channels';
import { spacing, useTheme } from '../../themes';

function ChannelsRow(): React.JSX.Element | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { openUrl } = useExternalLinks();
  const union = useUnion();
  const channels = union ? listChannels(union) : [];

  if (channels.length === 0) {
    return null;
  }
  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      <ThemedText
        variant="captionStrong"
        color="textMuted"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {t('home.contactUs')}
      </ThemedText>
      {channels.map(({ name, url }) => (
        <IconButton
          key={name}
          icon={channelMarks[name]}
          label={t(`home.channels.${name}`)}
          fill="background"
          onPress={() => openUrl(url)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.md,
    paddingVertical: 6,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
  },
  label: { flex: 1 },
});

export default ChannelsRow;
