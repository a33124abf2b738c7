import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type Svg from 'react-native-svg';

/** What became of shared content. A system sheet that the user closed counts as handed over. */
export type ShareOutcome = 'handedOver' | 'copied';

export interface SharedText {
  text: string;
  /** Used by a browser that can only download it. */
  fileName: string;
}

/** `fileName` has no extension. */
export async function shareImage(drawing: Svg, fileName: string): Promise<ShareOutcome> {
  const base64 = await new Promise<string>((resolve) => drawing.toDataURL(resolve));
  const file = new File(Paths.cache, `${fileName}.png`);
  file.create({ overwrite: true });
  file.write(base64, { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  return 'handedOver';
}

export async function shareText({ text }: SharedText): Promise<ShareOutcome> {
  await Share.share({ message: text });
  return 'handedOver';
}
