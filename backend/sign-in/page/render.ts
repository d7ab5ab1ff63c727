import type { FastifyReply } from 'fastify';
import { createHash } from 'node:crypto';
import { stringify } from 'node:querystring';
import { passwordLength } from '../../../contract/admin-rules';
import type { Language } from '../../../contract/protocol';
import type { AuthorizeQuery } from '../../../contract/sign-in';
import type { ProviderRow } from '../../db/identity-rows';
import { style } from './style';
import { languageFor, texts } from './texts';

export interface SignInPage {
  query: AuthorizeQuery;
  organisationName: string;
  provider?: Pick<ProviderRow, 'allowPasswords'>;
  email?: string;
  /** The temporary password was right, and a new one is due. */
  choosing?: { password: string; unfit: boolean };
  problem?: 'wrong' | 'throttled' | 'providerFailed' | 'noAccount';
}

const asText = (text: string) => text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
const styleHash = createHash('sha256').update(style).digest('base64');

type Text = (typeof texts)['en'];

const alert = (text: string) => `<p id="problem" role="alert">${text}</p>`;
const isAboutPassword = ({ problem }: SignInPage) => problem === 'wrong' || problem === 'throttled';

function addressOf(path: string, query: AuthorizeQuery): string {
  return asText(`${path}?${stringify(query)}`);
}

function passwordForm(page: SignInPage, text: Text): string {
  const problem = isAboutPassword(page) && page.problem;
  return `<form method="post" action="${addressOf('/auth/authorize', page.query)}">
    <label for="email">${text.email}</label>
    <input id="email" name="email" value="${asText(page.email ?? '')}" inputmode="email" dir="ltr"
      required maxlength="320" autocomplete="username" autocapitalize="none" spellcheck="false"
      ${problem || page.provider ? '' : 'autofocus'}>
    <label for="password">${text.password}</label>
    <input id="password" name="password" type="password" autocomplete="current-password" required
      maxlength="1024" ${problem ? 'autofocus aria-invalid="true" aria-describedby="problem"' : ''}>
    ${problem ? alert(text[problem]) : ''}
    <button>${text.signIn}</button>
  </form>`;
}

// The temporary password goes round with the form, so no node has to remember it.
function choiceForm({ query, email = '', choosing }: SignInPage, text: Text): string {
  const field = (name: string, label: string, extra = '') => `<label for="${name}">${label}</label>
    <input id="${name}" name="${name}" type="password" autocomplete="new-password" required
      minlength="${passwordLength.min}" maxlength="${passwordLength.max}" ${extra}>`;
  const marks = choosing?.unfit ? 'aria-invalid="true" aria-describedby="problem"' : '';
  return `<form method="post" action="${addressOf('/auth/authorize', query)}">
    <p class="intro">${text.choose}</p>
    <input type="hidden" name="email" value="${asText(email)}" autocomplete="username">
    <input type="hidden" name="password" value="${asText(choosing?.password ?? '')}">
    ${field('newPassword', text.newPassword, `autofocus ${marks}`)}
    ${field('repeated', text.repeated)}
    ${choosing?.unfit ? alert(text.unfit) : ''}
    <button>${text.signIn}</button>
  </form>`;
}

// A link, because `form-action` would have to name every host that the provider redirects through.
function choices(page: SignInPage, text: Text): string {
  const { provider, problem } = page;
  if (page.choosing) return choiceForm(page, text);
  if (!provider) return passwordForm(page, text);
  return `<div class="card">
    ${problem && !isAboutPassword(page) ? alert(text[problem]) : ''}
    <a href="${addressOf('/auth/provider', page.query)}">${text.workAccount}</a>
  </div>
  <details${isAboutPassword(page) ? ' open' : ''}>
    <summary>${provider.allowPasswords ? text.withPassword : text.asAdministrator}</summary>
    ${passwordForm(page, text)}
  </details>`;
}

function send(reply: FastifyReply, language: Language, content: string, formTargets: string) {
  const { signIn } = texts[language];
  const policy = [
    "default-src 'none'",
    `style-src 'sha256-${styleHash}'`,
    'img-src data:',
    `form-action ${formTargets}`,
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ];
  reply.header('content-security-policy', policy.join('; '));
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>
<html lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${signIn} · Satchel</title>
<link rel="icon" href="data:,">
<style>${style}</style>
<main>
  <p class="brand">Satchel</p>
  <h1>${signIn}</h1>
  ${content}
</main>
</html>`);
}

export function sendSignInPage(reply: FastifyReply, page: SignInPage): FastifyReply {
  const language = languageFor(page.query.lang);
  const text = texts[language];
  const intro = text.intro
    .split('{organisation}')
    .join(`<bdi>${asText(page.organisationName)}</bdi>`);
  // Browsers hold the redirect that follows the post to `form-action` too.
  const { origin, protocol } = new URL(page.query.redirect_uri);
  const formTargets = `'self' ${origin === 'null' ? protocol : origin}`;
  return send(reply, language, `<p class="intro">${intro}</p>${choices(page, text)}`, formTargets);
}

/** For a provider's reply that belongs to no sign-in, such as one that Back has sent again. */
export function sendDeadEnd(reply: FastifyReply): FastifyReply {
  const language = languageFor(reply.request.headers['accept-language']?.split(/[,;]/)[0]);
  const content = `<div class="card">${alert(texts[language].providerFailed)}</div>`;
  return send(reply.code(400), language, content, "'none'");
}
