import type Svg from 'react-native-svg';
import { download } from './files.web';
import type { SharedText, ShareOutcome } from './share';

const IMAGE_WIDTH = 1080;

export async function shareImage(drawing: Svg, fileName: string): Promise<ShareOutcome> {
  // On the web, react-native-svg keeps its DOM node here.
  const { elementRef } = drawing as unknown as { elementRef: { current: SVGSVGElement } };
  const file = new File([await toPng(elementRef.current)], `${fileName}.png`, { type: 'image/png' });
  if (!(await offerToSystem({ files: [file] }))) download(file);
  return 'handedOver';
}

export async function shareText({ text, fileName }: SharedText): Promise<ShareOutcome> {
  if (await offerToSystem({ text })) return 'handedOver';
  try {
    await navigator.clipboard.writeText(text);
    return 'copied';
  } catch {
    // Plain HTTP has no clipboard.
    download(new File([text], `${fileName}.txt`, { type: 'text/plain;charset=utf-8' }));
    return 'handedOver';
  }
}

/** False when the browser has no share sheet for this data, or refuses to open it. */
async function offerToSystem(data: ShareData): Promise<boolean> {
  if (!navigator.canShare?.(data)) return false;
  try {
    await navigator.share(data);
    return true;
  } catch (error) {
    return error instanceof DOMException && error.name === 'AbortError';
  }
}

async function toPng(svg: SVGSVGElement): Promise<Blob> {
  const { width, height } = svg.viewBox.baseVal;
  const canvas = document.createElement('canvas');
  canvas.width = IMAGE_WIDTH;
  canvas.height = Math.round((IMAGE_WIDTH * height) / width);
  const copy = svg.cloneNode(true) as SVGSVGElement;
  copy.setAttribute('width', String(canvas.width));
  copy.setAttribute('height', String(canvas.height));
  const image = new Image();
  image.src = `data:image/svg+xml;charset=utf-8,${encodeURIComponent(new XMLSerializer().serializeToString(copy))}`;
  await image.decode();
  canvas.getContext('2d')!.drawImage(image, 0, 0);
  return new Promise((resolve, reject) =>
    canvas.toBlob((png) => (png ? resolve(png) : reject(new Error('The canvas gave no PNG')))),
  );
}
