// The portal imports this module, so it must not import react-native.

const LOOKED_UP_PARTS = ['street', 'district', 'city', 'state'] as const;

type AddressPart = (typeof LOOKED_UP_PARTS)[number];
type AddressParts = Record<AddressPart, string | null>;

interface AddressLookup {
  found: AddressParts;
  /** What the form's previous lookup found. */
  previous: AddressParts | null;
  /** The form's values when the lookup started, and now. */
  initial: AddressParts;
  current: AddressParts;
  isDirty: (part: AddressPart) => boolean;
}

/**
 * Lists the parts that a postal code's lookup replaces: none that was edited while it loaded.
 * A town with one postal code has no street or district, which clears them unless they were typed.
 */
export function listReplacedParts({
  found,
  previous,
  initial,
  current,
  isDirty,
}: AddressLookup): AddressPart[] {
  return LOOKED_UP_PARTS.filter(part => {
    const isTyped = isDirty(part) && current[part] !== previous?.[part];
    return (
      current[part] === initial[part] && (found[part] !== null || !isTyped)
    );
  });
}
