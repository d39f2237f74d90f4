const STORAGE_KEY = 'balcao.partnerKey';

export interface SavedPartnerKey {
  key: string;
  partnerName: string;
}

/** Treats corrupt stored text as no key. */
export function readPartnerKey(): SavedPartnerKey | null {
  try {
    return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null');
  } catch {
    return null;
  }
}

export function writePartnerKey(partnerKey: SavedPartnerKey | null): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(partnerKey));
}
