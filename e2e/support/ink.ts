import sharp from 'sharp';

/** At 7 m one arc minute, the finest detail that normal sight resolves, covers 12 px of a phone. */
const BASELINE_SHRINK = 12;

const linear = (channel) => (channel <= 10 ? channel / 3294 : ((channel / 255 + 0.055) / 1.055) ** 2.4);

/** Takes one screenshot, and measures its elements by test id. */
export async function lookAt(page) {
  const { data, info } = await sharp(await page.screenshot())
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const boxes = await page.evaluate(() =>
    Object.fromEntries(
      [...document.querySelectorAll('[data-testid]')].map((element) => [
        element.dataset.testid,
        element.getBoundingClientRect().toJSON(),
      ]),
    ),
  );
  function crop(testId) {
    const [left, top] = [Math.round(boxes[testId].left), Math.round(boxes[testId].top)];
    const size = {
      width: Math.round(boxes[testId].right) - left,
      height: Math.round(boxes[testId].bottom) - top,
    };
    return { ...size, left, top, image: sharp(data, { raw: info }).extract({ left, top, ...size }) };
  }

  return {
    boxes,

    /** The rows of pixels that stand out by 7:1 or more from the ground beside them. */
    async ink(testId) {
      const { image, width, height, top } = crop(testId);
      const pixels = await image.raw().toBuffer();
      const luminance = (x, y) =>
        [0.2126, 0.7152, 0.0722].reduce(
          (sum, weight, channel) => sum + weight * linear(pixels[(y * width + x) * 3 + channel]),
          0.05,
        );
      const ground = luminance(0, height >> 1);
      // A box's corners may reach past the rounded ground that it lies on.
      const isCorner = (x, y) => Math.min(x, width - 1 - x) + Math.min(y, height - 1 - y) < 6;
      const isInk = (x, y) => !isCorner(x, y) && Math.abs(Math.log(luminance(x, y) / ground)) >= Math.log(7);
      const columns = [...Array(width).keys()];
      const rows = [...Array(height).keys()].filter((y) => columns.some((x) => isInk(x, y)));
      return {
        height: rows.length,
        top: top + rows[0],
        isClipped: rows.some((y) => y === 0 || y === height - 1 || isInk(0, y) || isInk(width - 1, y)),
      };
    },

    /** Rows of grey levels, as a player at the baseline sees the element. */
    async fromBaseline(testId) {
      const { image, ...size } = crop(testId);
      const [width, height] = [size.width, size.height].map((side) => Math.round(side / BASELINE_SHRINK));
      const greys = await image
        .resize(width, height, { fit: 'fill', kernel: 'linear' })
        .greyscale()
        .raw()
        .toBuffer();
      return Array.from({ length: height }, (_, y) => [...greys.subarray(y * width, (y + 1) * width)]);
    },
  };
}

/** The commonest grey of a picture, which is its ground. */
export function groundOf(rows) {
  const counts = Array(256).fill(0);
  for (const grey of rows.flat()) counts[grey]++;
  return counts.indexOf(Math.max(...counts));
}

/** The share of two pictures' dots that differ by a quarter of black to white. */
export function unlikeness(one, another) {
  const [greys, others] = [one.flat(), another.flat()];
  return greys.filter((grey, dot) => Math.abs(grey - others[dot]) > 64).length / greys.length;
}
