import { eraseAccount, readAccount, writeAccount } from '@/services/account/accountStorage';
import { createStore } from '@/store';
import { releaseStore } from '@/testing/releaseStore';
import { USER } from '@/testing/user';
import { accountApi } from './accountApi';
import { signedIn } from './accountSlice';

const renamed = { ...USER, displayName: 'Mei Ling' };

async function storedAfterFetchingProfile(meanwhile) {
  const store = createStore();
  await writeAccount(USER, 'token');
  store.dispatch(signedIn({ user: USER, token: 'token' }));
  global.fetch = async () => (await meanwhile(), Response.json(renamed));
  await store.dispatch(accountApi.endpoints.ownProfile.initiate());
  await releaseStore(store);
  return readAccount();
}

test('a fetched profile is stored, unless another tab signed out meanwhile', async () => {
  expect(await storedAfterFetchingProfile(() => {})).toEqual({ user: renamed, token: 'token' });
  expect(await storedAfterFetchingProfile(eraseAccount)).toBeNull();
});
