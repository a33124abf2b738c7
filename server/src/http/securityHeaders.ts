import type { FastifyReply, FastifyRequest } from 'fastify';

const HEADERS = {
  // Answers are personal unless a route says otherwise.
  'Cache-Control': 'no-store',
  // The token is in local storage, so only our own files may run. WebAssembly is for the QR decoder.
  'Content-Security-Policy':
    "script-src 'self' 'wasm-unsafe-eval'; frame-ancestors 'none'; object-src 'none'; base-uri 'self'",
  // Tile servers ask for a Referer, and the origin alone gives away no invite token.
  'Referrer-Policy': 'strict-origin',
  'X-Content-Type-Options': 'nosniff',
};

export async function setSecurityHeaders(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  // On the raw response, where both a route and the file server can replace them.
  for (const [name, value] of Object.entries(HEADERS)) reply.raw.setHeader(name, value);
  if (request.server.settings.PUBLIC_URL?.startsWith('https:'))
    reply.raw.setHeader('Strict-Transport-Security', 'max-age=15552000');
}
