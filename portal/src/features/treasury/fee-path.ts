export function getFeePath(feeId: string): string {
  return `/fees/${feeId}/show`;
}
