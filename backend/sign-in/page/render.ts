import type { FastifyReply } from 'fastify';
import { createHash } from 'node:crypto';
import type { AuthorizeQuery } from '../../../contract/sign-in';
import { style } from './style';
import { languageFor, texts } from './texts';

export interface SignInPage {
  query: AuthorizeQuery;
  organisationName: string;
  email?: string;
  problem?: 'wrong' | 'throttled';
}

const asText = (text: string) => text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
const styleHash = createHash('sha256').update(style).digest('base64');

// With no action, the form posts to the page's own address, query included.
function render({ query, organisationName, email = '', problem }: SignInPage): string {
  const language = languageFor(query.lang);
  const text = texts[language];
  const intro = text.intro.split('{organisation}').join(`<bdi>${asText(organisationName)}</bdi>`);
  return `<!doctype html>
<html lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${text.signIn} · Satchel</title>
<link rel="icon" href="data:,">
<style>${style}</style>
<main>
  <p class="brand">Satchel</p>
  <h1>${text.signIn}</h1>
  <p class="intro">${intro}</p>
  <form method="post">
    <label for="email">${text.email}</label>
    <input id="email" name="email" value="${asText(email)}" inputmode="email" dir="ltr" required
      maxlength="320" autocomplete="username" autocapitalize="none" spellcheck="false"
      ${problem ? '' : 'autofocus'}>
    <label for="password">${text.password}</label>
    <input id="password" name="password" type="password" autocomplete="current-password" required
      maxlength="1024" ${problem ? 'autofocus aria-invalid="true" aria-describedby="problem"' : ''}>
    ${problem ? `<p id="problem" role="alert">${text[problem]}</p>` : ''}
    <button>${text.signIn}</button>
  </form>
</main>
</html>`;
}

export function sendSignInPage(reply: FastifyReply, page: SignInPage): FastifyReply {
  // Browsers hold the redirect that follows the post to `form-action` too.
  const { origin, protocol } = new URL(page.query.redirect_uri);
  const policy = [
    "default-src 'none'",
    `style-src 'sha256-${styleHash}'`,
    'img-src data:',
    `form-action 'self' ${origin === 'null' ? protocol : origin}`,
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ];
  reply.header('content-security-policy', policy.join('; '));
  return reply.type('text/html; charset=utf-8').send(render(page));
}
