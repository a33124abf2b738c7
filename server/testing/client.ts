import sharp from 'sharp';
import type { User } from '@pickleball/core/account/schema';

export type Client = ReturnType<typeof createClient>;
export type TestMember = Client & { id: string; user: User; token: string; subject: string };

/** Calls a server over HTTP. A body is sent as JSON unless it is a FormData. */
export function createClient(serverUrl: string, token?: string) {
  async function request(method: string, path: string, body?: unknown, headers: Record<string, string> = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(serverUrl + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as FormData | undefined),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const text = bytes.toString();
    const parsed =
      text && response.headers.get('content-type')?.includes('json') ? JSON.parse(text) : undefined;
    return { status: response.status, headers: response.headers, body: parsed, text, bytes };
  }
  return {
    request,
    get: (path: string) => request('GET', path),
    post: (path: string, body?: unknown) => request('POST', path, body),
    put: (path: string, body?: unknown) => request('PUT', path, body),
    patch: (path: string, body?: unknown) => request('PATCH', path, body),
    delete: (path: string, body?: unknown) => request('DELETE', path, body),
    /** Resolves to the key. */
    uploadPhoto: async (photo?: Buffer): Promise<string> =>
      expectOk(await request('POST', '/media', await photoForm(photo))).key,
  };
}

/** The body of an answer that must have succeeded. */
export function expectOk<Body>({ status, body, text }: { status: number; body: Body; text: string }): Body {
  if (status >= 300) throw new Error(`The server answered ${status}: ${text}`);
  return body;
}

export function plainPicture(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export async function photoForm(photo?: Buffer): Promise<FormData> {
  const form = new FormData();
  form.set(
    'file',
    new Blob([new Uint8Array(photo ?? (await plainPicture().jpeg().toBuffer()))]),
    'photo.jpg',
  );
  return form;
}
