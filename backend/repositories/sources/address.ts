import { SatchelError } from '../../../contract/errors';
import { sourceNameInUrl, sourceNameOf } from './names';

const defaultPorts: Record<string, number> = { 'http:': 80, 'https:': 443, 'smb:': 445 };

const invalid = (reason: string) => new SatchelError('repository_address_invalid', reason);

/** `\\host\share`, as Windows shows it, has no escapes. */
function fromUnc(typed: string): string {
  const [host, ...names] = typed.slice(2).split(/[\\/]/);
  return `smb://${host}/${names.map(sourceNameOf).join('/')}`;
}

export const segmentsOf = (path: string) => path.split('/').filter(Boolean);

export const rootOf = (address: URL) => segmentsOf(address.pathname).map(sourceNameInUrl);

/** The address as stored. Errors never repeat it, since it may have been typed with a password. */
export function cleanAddress(typed: string): string {
  const text = typed.trim().toWellFormed();
  const address = URL.parse(text.startsWith('\\\\') ? fromUnc(text) : text);
  if (!address?.hostname || !(address.protocol in defaultPorts)) {
    throw invalid('An address starts with https://, http://, smb:// or \\\\, then names a host.');
  }
  if (address.username || address.password) {
    throw invalid('The user name and password go in their own fields, not in the address.');
  }
  if (/[?#]/.test(address.href)) throw invalid('In an address, write ? as %3F and # as %23.');
  if (address.protocol === 'smb:' && rootOf(address).length === 0) {
    throw invalid('An SMB address names a share: smb://host/share.');
  }
  const path = segmentsOf(address.pathname).join('/');
  return `${address.protocol}//${address.host.toLowerCase()}/${path}`;
}

export const endpointOf = ({ hostname, port, protocol }: URL) => ({
  host: hostname.replace(/^\[|\]$/g, ''),
  port: Number(port || defaultPorts[protocol]),
});
