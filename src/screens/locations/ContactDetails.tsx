import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PillButton, ThemedIcon, ThemedText } from '../../components';
import { useExternalLinks } from '../../hooks';
import type { Coordinates } from '../../platform';
import { getCallUrl } from '../../services/union/channels';
import { spacing } from '../../themes';
import { formatPhone } from '../../utils';

interface ContactDetailsProps {
  address: string | null;
  phone: string | null;
  hours?: string;
  /** The destination of the directions; the default is `address`. */
  coordinates?: Coordinates;
}

function ContactDetails({
  address,
  phone,
  hours,
  coordinates,
}: ContactDetailsProps): React.JSX.Element {
  const { t } = useTranslation();
  const links = useExternalLinks();
  const facts = [
    { icon: MapPin, text: address },
    { icon: Clock, text: hours },
    { icon: Phone, text: phone && formatPhone(phone) },
  ].filter(({ text }) => text);

  return (
    <View style={styles.details}>
      {facts.map(({ icon, text }) => (
        <View key={text} style={styles.fact}>
          <ThemedIcon icon={icon} color="textMuted" size={20} />
          <ThemedText selectable style={styles.factText}>
            {text}
          </ThemedText>
        </View>
      ))}
      <View style={styles.actions}>
        {address && (
          <PillButton
            compact
            icon={Navigation}
            label={t('locations.directions')}
            style={styles.action}
            onPress={() => links.openDirections(coordinates ?? address)}
          />
        )}
        {phone && (
          <PillButton
            compact
            variant="outline"
            icon={Phone}
            label={t('locations.call')}
            style={styles.action}
            onPress={() => links.openUrl(getCallUrl(phone))}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md },
  fact: { flexDirection: 'row', gap: spacing.md },
  factText: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  action: { flexGrow: 1, maxWidth: '100%' },
});

export default ContactDetails;
