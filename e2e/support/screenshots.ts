/** Saves `screenshots/<name>.png`, which git ignores, for a person to look at. */
export async function screenshot(page, name) {
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path: `screenshots/${name}.png` });
}
