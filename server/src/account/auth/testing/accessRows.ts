import type { AccessRow } from '../../../../testing/access';

export const authAccessRows: AccessRow[] = [
  ...(['google', 'apple'] as const).map((provider) => ({
    route: `POST /auth/${provider}`,
    guest: 200,
    stranger: 200,
    owner: 200,
    prepare: async ({ server }) => ({ body: { idToken: await server.provider.mint(provider) } }),
  })),
  {
    route: 'POST /auth/return',
    guest: 200,
    stranger: 200,
    owner: 200,
    prepare: async () => ({ body: { state: 'web', error: 'access_denied' } }),
  },
  { route: 'POST /auth/sign-out', guest: 204, stranger: 204, owner: 204 },
];
