import CalendarDays from 'lucide-react-native/icons/calendar-days';
import IdCard from 'lucide-react-native/icons/id-card';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStackNavigation } from '../../hooks';
import { spacing } from '../../themes';
import ShortcutTile from './ShortcutTile';

function ShortcutRow(): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <View style={styles.row}>
      <ShortcutTile
        icon={IdCard}
        tone="success"
        label={t('card.shortcut')}
        onPress={() => navigation.navigate('MembershipCard')}
      />
      <ShortcutTile
        icon={CalendarDays}
        tone="info"
        label={t('appointments.title')}
        onPress={() => navigation.navigate('Appointments')}
      />
      <ShortcutTile
        icon={ReceiptText}
        tone="warning"
        label={t('fees.title')}
        onPress={() => navigation.navigate('Fees')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

export default ShortcutRow;
