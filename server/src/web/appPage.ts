import fs from 'node:fs/promises';
import path from 'node:path';
import type { FastifyReply } from 'fastify';

/** Plain text, escaped here. `meta` is keyed by name, such as `og:image` or `twitter:card`. */
export type PageHead = { title?: string; meta?: Record<string, string> };

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Answers with the app's page, carrying the tags that a link preview reads. */
export async function sendAppPage(
  reply: FastifyReply,
  { title, meta = {} }: PageHead = {},
): Promise<FastifyReply> {
  const page = await fs.readFile(path.join(reply.server.webRoot, 'index.html'), 'utf8');
  const tags = Object.entries(meta).map(
    ([name, content]) =>
      `<meta ${name.startsWith('og:') ? 'property' : 'name'}="${escapeHtml(name)}" content="${escapeHtml(content)}" />`,
  );
  const html = page.replace(/<title>.*?<\/title>/, (original) =>
    [title === undefined ? original : `<title>${escapeHtml(title)}</title>`, ...tags].join(''),
  );
  return reply.type('text/html; charset=utf-8').header('Cache-Control', 'no-cache').send(html);
}
