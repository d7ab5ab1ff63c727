import { SatchelError } from '../../contract/errors';
import { phoneRedirectUri, webRedirectPath } from '../../contract/protocol';

const loopbackNames = ['localhost', '127.0.0.1', '[::1]'];

const isLoopback = (url: URL) => loopbackNames.includes(url.hostname);

export const isSafeAddress = (url: URL) =>
  url.protocol === 'https:' || (url.protocol === 'http:' && isLoopback(url));

/** Without a public address, the web app is wherever on loopback the browser found this server. */
function webOrigins(publicUrl: URL | undefined, host: string): string[] {
  const url = publicUrl ?? URL.parse(`http://${host}`);
  if (!url || !isLoopback(url)) return publicUrl ? [publicUrl.origin] : [];
  return loopbackNames.map((hostname) => Object.assign(new URL(url), { hostname }).origin);
}

export function requireRedirect(uri: string, publicUrl: URL | undefined, host: string): void {
  const web = webOrigins(publicUrl, host).map((origin) => origin + webRedirectPath);
  if (uri === phoneRedirectUri || web.includes(uri)) return;
  throw new SatchelError(
    'invalid_request',
    "redirect_uri is neither the phone app's nor that of the web app at this server's public URL.",
  );
}
