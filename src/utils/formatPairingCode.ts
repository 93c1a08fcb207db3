/** Inserts a hyphen after every four characters of `code`, as a label prints it. */
export function formatPairingCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}
