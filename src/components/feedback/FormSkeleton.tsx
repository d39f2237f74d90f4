import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing } from '../../themes';
import Skeleton from './Skeleton';

const FIELD_COUNT = 6;

function FormSkeleton(): React.JSX.Element {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.form}
    >
      {Array.from({ length: FIELD_COUNT }, (_, index) => (
        <React.Fragment key={index}>
          <Skeleton height={14} width="30%" />
          <Skeleton height={sizes.input} borderRadius={radius.input} />
        </React.Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.md } });

export default FormSkeleton;
