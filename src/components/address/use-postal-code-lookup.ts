import { useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { addressApi } from '../../services/address/address-api';
import type { AddressFormValues } from '../../services/address/address-values';
import { extractDigits, isValidPostalCode } from '../../utils';

const LOOKED_UP_PARTS = ['street', 'district', 'city', 'state'] as const;

type LookupStatus = 'idle' | 'pending' | 'failed';

interface PostalCodeLookup {
  status: LookupStatus;
  /** Call with the field's text after each edit. */
  lookUpAddress: (postalCode: string) => Promise<void>;
}

/** Fills the address from a complete postal code, except the parts edited while it loaded. */
export function usePostalCodeLookup(
  form: UseFormReturn<AddressFormValues>,
): PostalCodeLookup {
  const [fetchAddress] = addressApi.useLazyGetPostalCodeQuery();
  const [status, setStatus] = useState<LookupStatus>('idle');
  const latestPostalCode = useRef(form.getValues('address.postalCode'));

  async function lookUpAddress(postalCode: string): Promise<void> {
    // The mask drops a ninth digit, which repeats the previous text.
    if (postalCode === latestPostalCode.current) {
      return;
    }
    latestPostalCode.current = postalCode;
    if (!isValidPostalCode(postalCode)) {
      setStatus('idle');
      return;
    }
    setStatus('pending');
    const initialAddress = { ...form.getValues('address') };
    const { data } = await fetchAddress({ code: extractDigits(postalCode) });
    if (postalCode !== latestPostalCode.current) {
      return;
    }
    setStatus(data ? 'idle' : 'failed');
    for (const part of LOOKED_UP_PARTS) {
      const name = `address.${part}` as const;
      if (data?.[part] && form.getValues(name) === initialAddress[part]) {
        form.setValue(name, data[part], {
          shouldDirty: true,
          shouldValidate: true,
        });
      }
    }
  }

  return { status, lookUpAddress };
}
