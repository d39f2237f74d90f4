import CircleX from 'lucide-react-native/icons/circle-x';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { StatusBadge, ThemedText } from '../../components';
import { palette, spacing, ThemeProvider } from '../../themes';
import Barcode from './Barcode';

const VALID_QR_SIZE = 236;
const INVALID_QR_SIZE = 196;

/** The gutters, the card's border and the QR code's quiet zone, on both sides. */
const HORIZONTAL_MARGINS = 96;

interface CardCodesProps {
  qrPayload: string;
  registrationNumber: string;
  isValid: boolean;
}

/** The QR code and the barcode, black on white in both themes. */
function CardCodes({
  qrPayload,
  registrationNumber,
  isValid,
}: CardCodesProps): React.JSX.Element {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const qrSize = Math.min(
    isValid ? VALID_QR_SIZE : INVALID_QR_SIZE,
    width - HORIZONTAL_MARGINS,
  );

  return (
    <ThemeProvider scheme="light">
      <View style={styles.panel}>
        <View accessible role="img" aria-label={t('card.qrCode')}>
          <QRCode value={qrPayload} size={qrSize} />
        </View>
        {!isValid && (
          <StatusBadge
            tone="danger"
            icon={CircleX}
            label={t('card.invalidCode')}
            style={styles.badge}
          />
        )}
        <View
          accessible
          role="img"
          aria-label={t('card.barcode', { registrationNumber })}
          style={styles.barcode}
        >
          <Barcode value={registrationNumber} />
          <ThemedText variant="caption" centered style={styles.digits}>
            {registrationNumber}
          </ThemedText>
        </View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    gap: 22,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
    borderRadius: 18,
    backgroundColor: palette.white,
  },
  badge: { marginBottom: -spacing.md, marginTop: -spacing.xs },
  barcode: { width: '100%', maxWidth: 324, gap: 2 },
  digits: { letterSpacing: 4 },
});

export default CardCodes;
