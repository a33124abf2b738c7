/** Points expo-camera's decoder at the copy that the web build serves, in place of a CDN. */
export async function prepareDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile } });
}

function locateFile(name: string): string {
  return `/${name}`;
}
