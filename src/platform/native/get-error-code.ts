/** Native modules reject with an `Error` that carries a `code` property. */
export function getErrorCode(error: unknown): unknown {
  return error instanceof Error && 'code' in error ? error.code : undefined;
}
