import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import QrCode from 'lucide-react-native/icons/qr-code';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, PillButton, SurfaceCard, ThemedText } from '../../components';
import { useStackNavigation } from '../../hooks';
import type { MemberFeeDetail } from '../../services/api';
import { radius, spacing } from '../../themes';
import CopyButton from './CopyButton';

interface SlipActionsProps {
  fee: MemberFeeDetail;
  /** Null while no slip can be paid; Pix can still be. */
  digitalLine: string | null;
}

function SlipActions({
  fee,
  digitalLine,
}: SlipActionsProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { id: feeId, referenceMonth, pixPayload } = fee;

  return (
    <>
      {digitalLine !== null && (
        <>
          <ThemedText variant="label">{t('slip.digitalLine')}</ThemedText>
          <SurfaceCard style={styles.line}>
            <ThemedText variant="section" selectable>
              {fee.slipFormattedLine}
            </ThemedText>
          </SurfaceCard>
          <CopyButton
            icon={Copy}
            label={t('slip.copyLine')}
            text={digitalLine}
            confirmation={t('slip.lineCopied')}
          />
        </>
      )}
      <View style={styles.row}>
        {pixPayload !== null && (
          <CopyButton
            variant="outline"
            icon={QrCode}
            label={t('slip.copyPix')}
            text={pixPayload}
            confirmation={t('slip.pixCopied')}
            style={styles.button}
          />
        )}
        {digitalLine !== null && fee.slipPdfUrl !== null && (
          <PillButton
            variant="outline"
            icon={Download}
            label={t('slip.downloadPdf')}
            onPress={() =>
              navigation.navigate('SlipPdf', { feeId, referenceMonth })
            }
            style={styles.button}
          />
        )}
      </View>
      <Banner
        tone="info"
        title={t('slip.payOnce')}
        message={t('slip.confirmationTime', {
          count: fee.confirmationBusinessDays,
        })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  line: { borderRadius: radius.input },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});

export default SlipActions;
