import type { PickedFile } from './files';

const DOWNLOAD_LIFETIME_MS = 60_000;

export function download(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_LIFETIME_MS);
}

export async function saveFile(name: string, type: string, text: string): Promise<void> {
  download(new File([text], name, { type }));
}

export function pickFile(): Promise<PickedFile | undefined> {
  // Safari on iOS may drop the events of an input that is not in the page.
  const input = document.body.appendChild(document.createElement('input'));
  Object.assign(input, { type: 'file', hidden: true });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0]);
      input.remove();
    };
    input.click();
  });
}
