import { eraseAccount, readAccount, writeAccount } from '@/services/account/accountStorage';
import { createStoredValues } from '@/services/storedValues';
import { createApp } from '@/store';
import { releaseStore } from '@/testing/releaseStore';
import { USER } from '@/testing/user';
import { accountApi } from './accountApi';
import { signedIn } from './accountSlice';

const renamed = { ...USER, displayName: 'Mei Ling' };

async function storedAfterFetchingProfile(meanwhile) {
  const { store, wiring } = createApp();
  const { values } = wiring.services;
  await writeAccount(values, USER, 'token');
  store.dispatch(signedIn({ user: USER, token: 'token' }));
  global.fetch = async () => (await meanwhile(createStoredValues()), Response.json(renamed));
  await store.dispatch(accountApi.endpoints.ownProfile.initiate());
  await releaseStore(store);
  return readAccount(values);
}

test('a fetched profile is stored, unless another tab signed out meanwhile', async () => {
  expect(await storedAfterFetchingProfile(() => {})).toEqual({ user: renamed, token: 'token' });
  expect(await storedAfterFetchingProfile(eraseAccount)).toBeNull();
});
