import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../themes';

/** Stacks skeletons, which a screen reader announces as one loading element. */
function LoadingRegion({
  children,
}: React.PropsWithChildren): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.region}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  region: { gap: spacing.md },
});

export default LoadingRegion;
