import MapPin from 'lucide-react-native/icons/map-pin';
import React from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useFieldRules } from '../../hooks';
import type { AddressFormValues } from '../../services/address/address-values';
import { spacing, useTheme } from '../../themes';
import { formatPostalCode, STATE_CODES } from '../../utils';
import Banner from '../feedback/Banner';
import SelectField from '../inputs/SelectField';
import TextField from '../inputs/TextField';
import WrappingRow from '../layout/WrappingRow';
import { usePostalCodeLookup } from './use-postal-code-lookup';

const STATE_OPTIONS = STATE_CODES.map(code => ({ value: code, label: code }));

/** Edits `address` in the enclosing `FormProvider`'s form. */
function AddressFields(): React.JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const rules = useFieldRules();
  const form = useFormContext<AddressFormValues>();
  const { status, lookUpAddress } = usePostalCodeLookup(form);
  const textProps = {
    form,
    rules: rules.text,
    autoCapitalize: 'words',
  } as const;

  return (
    <>
      <TextField
        form={form}
        name="address.postalCode"
        label={t('address.postalCode')}
        hint={status === 'failed' ? undefined : t('address.postalCodeHint')}
        icon={MapPin}
        placeholder="00000-000"
        inputMode="numeric"
        autoComplete="postal-code"
        mask={formatPostalCode}
        rules={rules.postalCode}
        nextField="address.street"
        onChangeText={lookUpAddress}
        trailing={
          status === 'pending' && (
            <ActivityIndicator
              aria-label={t('address.searching')}
              color={colors.success}
              style={styles.spinner}
            />
          )
        }
      />
      {status === 'failed' && (
        <Banner tone="warning" title={t('address.notFound')} />
      )}
      <TextField
        {...textProps}
        name="address.street"
        label={t('address.street')}
        autoComplete="address-line1"
        nextField="address.number"
      />
      <WrappingRow>
        <TextField
          {...textProps}
          name="address.number"
          label={t('address.number')}
          placeholder={t('address.numberPlaceholder')}
          nextField="address.complement"
        />
        <TextField
          form={form}
          name="address.complement"
          label={t('address.complement')}
          placeholder={t('address.optional')}
          autoComplete="address-line2"
          rules={{ maxLength: rules.text.maxLength }}
          nextField="address.district"
        />
      </WrappingRow>
      <TextField
        {...textProps}
        name="address.district"
        label={t('address.district')}
        nextField="address.city"
      />
      <WrappingRow>
        <TextField
          {...textProps}
          name="address.city"
          label={t('address.city')}
        />
        <SelectField
          form={form}
          name="address.state"
          label={t('address.state')}
          placeholder="UF"
          options={STATE_OPTIONS}
          rules={rules.text}
        />
      </WrappingRow>
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { marginHorizontal: spacing.md },
});

export default AddressFields;
