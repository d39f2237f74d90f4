import Phone from 'lucide-react-native/icons/phone';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useExternalLinks } from '../../hooks/use-external-links';
import { useUnion } from '../../hooks/use-union';
import { getCallUrl, getWhatsAppUrl } from '../../services/union/channels';
import { spacing } from '../../themes';
import { channelMarks } from '../brand/channel-marks';
import PillButton from './PillButton';

function UnionContactButtons(): React.JSX.Element {
  const { t } = useTranslation();
  const { openUrl } = useExternalLinks();
  const { phone, whatsapp } = useUnion() ?? {};

  return (
    <View style={styles.row}>
      {phone ? (
        <PillButton
          variant="outline"
          icon={Phone}
          label={t('locations.call')}
          onPress={() => openUrl(getCallUrl(phone))}
          style={styles.button}
        />
      ) : null}
      {whatsapp ? (
        <PillButton
          variant="outline"
          icon={channelMarks.whatsapp}
          label={t('home.channels.whatsapp')}
          onPress={() => openUrl(getWhatsAppUrl(whatsapp))}
          style={styles.button}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
  button: { flexGrow: 1 },
});

export default UnionContactButtons;
