import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import { plainPicture } from '../../server/testing/client';

/** Adds rows of `name,lat,lng,address,indoor,courtsCount` with the operator's command. */
export async function importVenues(server, rows: string[]) {
  const file = path.join(server.settings.DATA_DIR, `${randomUUID()}.csv`);
  fs.writeFileSync(file, ['name,lat,lng,address,indoor,courtsCount', ...rows].join('\n'));
  await server.runCommand('import-venues', file);
}

export async function findVenue(server, name: string) {
  return (await server.guest.get(`/api/venues?q=${encodeURIComponent(name)}`)).body.venues[0];
}

export async function openMap(page) {
  await page.goto('/map');
  await expect(page.getByTestId('court-map')).toBeVisible();
}

/** On the Map tab or in the venue picker, searches and presses the venue's row. */
export async function chooseVenue(page, name: string) {
  await page.getByTestId('venue-search').fill(name);
  await page.getByTestId('venue-search').press('Enter');
  await page.getByTestId('venue-row').filter({ hasText: name }).click();
}

export async function openVenue(page, name: string) {
  await openMap(page);
  await chooseVenue(page, name);
  await expect(page.getByTestId('venue-sheet')).toContainText(name);
}

/** From a venue's sheet, as a member. */
export async function openReviewForm(page) {
  await page.getByTestId('write-review').click();
  await expect(page.getByTestId('review-form')).toBeVisible();
}

export async function addReviewPhotos(page, count: number) {
  const buffer = await plainPicture(640, 480).jpeg().toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('add-photos').click();
  await (
    await chooser
  ).setFiles(
    Array.from({ length: count }, (_, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}

/** As a member. */
export async function openRequestForm(page, zoom = 16) {
  await page.goto(`/venue/request?lat=43.06&lng=141.35&zoom=${zoom}`);
  await expect(page.getByTestId('court-map')).toBeVisible();
}
