// The rules that span several settings: how the server may face the network.

interface Exposure {
  host: string;
  publicUrl?: URL;
  trustProxy?: string;
  tlsCert?: string;
  tlsKey?: string;
}

/** Throws for a set-up that would carry passwords in the clear, or that nobody could sign in to. */
export function checkExposure({ host, publicUrl, trustProxy, tlsCert, tlsKey }: Exposure): void {
  const faces = !/^(localhost$|::1$|127\.)/.test(host);
  const isHttps = publicUrl?.protocol === 'https:';
  if (!tlsCert !== !tlsKey) throw new Error('Give --tls-cert and --tls-key together.');
  if (tlsCert && !isHttps) {
    throw new Error('With --tls-cert, give --public-url: the https:// address that users reach.');
  }
  if (faces && !tlsCert && !(publicUrl && trustProxy)) {
    throw new Error(
      `Plain HTTP on ${host} would expose passwords and files. Give --public-url, with either ` +
        '--tls-cert and --tls-key, or --trust-proxy for the proxy that adds TLS.',
    );
  }
}

export function exposureWarnings({ publicUrl, trustProxy, tlsCert }: Exposure): string[] {
  if (publicUrl?.protocol !== 'https:' || tlsCert || trustProxy) return [];
  return [
    "Without --trust-proxy, the limit on failed sign-ins sees everyone at the proxy's address.",
  ];
}
