import { useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { addressApi } from '../../services/address/address-api';
import type {
  AddressFormValues,
  AddressValues,
} from '../../services/address/address-values';
import type { PostalCodeAddress } from '../../services/api';
import {
  extractDigits,
  isValidPostalCode,
  listReplacedParts,
} from '../../utils';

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
  const lookedUpAddress = useRef<PostalCodeAddress>(null);

  function fillAddress(found: PostalCodeAddress, initial: AddressValues): void {
    const parts = listReplacedParts({
      found,
      initial,
      previous: lookedUpAddress.current,
      current: form.getValues('address'),
      isDirty: part => form.getFieldState(`address.${part}`).isDirty,
    });
    for (const part of parts) {
      form.setValue(`address.${part}`, found[part] ?? '', {
        shouldDirty: true,
        shouldValidate: found[part] !== null,
      });
    }
    lookedUpAddress.current = found;
  }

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
    if (data) {
      fillAddress(data, initialAddress);
    }
  }

  return { status, lookUpAddress };
}
