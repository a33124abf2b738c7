import { randomUUID } from 'node:crypto';

export type Person = { subject: string; name: string };

const escaped = (text: string) => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
const hidden = (name: string, value: string) =>
  `<input type="hidden" name="${name}" value="${escaped(value)}">`;

const STYLE = `
  body { font: 16px/1.5 system-ui; max-width: 26rem; margin: auto; padding: 1rem; color: #0f172a }
  .note { background: #fef3c7; color: #92400e; padding: .75rem; border-radius: .75rem }
  button, input { font: inherit; box-sizing: border-box; width: 100%; min-height: 44px; margin: .25rem 0;
    padding: 0 .75rem; border: 1px solid #94a3b8; border-radius: .75rem; background: white }
  #continue { background: #1976d2; color: white }`;

export function choicePage(providerName: string, people: Person[]): string {
  const choices = people.map(
    ({ subject, name }) => `<button name="subject" value="${escaped(subject)}">${escaped(name)}</button>`,
  );
  return `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width">
    <title>Stand-in sign-in</title><style>${STYLE}</style>
    <h1>Sample sign-in</h1>
    <p class="note">This is not ${providerName}. It stands in for it in the demo, and every account here is a sample.</p>
    <form method="post">${choices.join('')}</form>
    <form method="post">${hidden('subject', randomUUID())}
      <label>Name for a new sample account <input id="name" name="name" required></label>
      <button id="continue">Continue</button>
    </form>
    <form method="post"><button id="cancel">Cancel</button></form>`;
}

/** OpenID Connect's form_post response. */
export function answerPage(redirectUri: string, answer: Record<string, string | undefined>): string {
  const fields = Object.entries(answer).map(([name, value]) =>
    value === undefined ? '' : hidden(name, value),
  );
  return `<!doctype html><form method="post" action="${escaped(redirectUri)}">${fields.join('')}</form>
    <script>document.forms[0].submit()</script>`;
}
