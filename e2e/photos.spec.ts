import sharp from 'sharp';
import { plainPicture } from '../server/testing/client';
import { chooseAvatar } from './support/account';
import { expect, signIn, test } from './support/members';

test('a photo past every limit is shrunk and turned upright before it is uploaded', async ({ page }) => {
  const member = await signIn(page);
  const sideways = await plainPicture(9000, 7200).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  await page.getByTestId('edit-profile').click();
  await chooseAvatar(page, Buffer.concat([sideways], 16_000_000));
  await page.getByTestId('save-profile').click();
  const avatarUrl = async () => (await member.get('/api/me')).body.avatarUrl;
  await expect.poll(avatarUrl).not.toBeNull();
  const { bytes } = await member.get(await avatarUrl());
  expect(await sharp(bytes).metadata()).toMatchObject({ width: 1280, height: 1600 });
});
