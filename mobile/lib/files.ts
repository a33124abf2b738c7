import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface PickedFile {
  size: number;
  text(): Promise<string>;
}

/** Opens the system's sheet, from which the user saves or sends the file. */
export async function saveFile(name: string, mimeType: string, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

/** Any type is offered, since chat and mail apps often lose a file's own. Undefined if the user cancels. */
export async function pickFile(): Promise<PickedFile | undefined> {
  return (await File.pickFileAsync({})).result ?? undefined;
}
