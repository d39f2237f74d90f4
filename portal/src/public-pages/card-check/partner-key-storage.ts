const STORAGE_KEY = 'balcao.partnerKey';

export interface SavedPartnerKey {
  key: string;
  partnerName: string;
}

export function readPartnerKey(): SavedPartnerKey | null {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null');
}

export function writePartnerKey(partnerKey: SavedPartnerKey | null): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(partnerKey));
}
