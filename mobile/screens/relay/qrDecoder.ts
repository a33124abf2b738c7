/** Phones decode QR codes natively. */
export function prepareDecoder(): Promise<void> {
  return Promise.resolve();
}
