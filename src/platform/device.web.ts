import type { Platform } from '../container/ports';
import { managedIdentity, managedKeys } from './managed-identity';

interface ClientHints {
  platform: string;
  brands: { brand: string; version: string }[];
}

interface Managed {
  getManagedConfiguration(keys: readonly string[]): Promise<Record<string, unknown>>;
}

/** Chromium gives it to an origin that `ManagedConfigurationPerOrigin` names, and refuses others. */
async function managedConfig() {
  const { managed } = navigator as { managed?: Managed };
  return (await managed?.getManagedConfiguration(managedKeys).catch(() => null)) ?? {};
}

export const platformName = 'web' satisfies Platform['name'];

export const presetServer = (async () => location.origin) satisfies Platform['presetServer'];

export const identity = (async () => {
  const hints = (navigator as { userAgentData?: ClientHints }).userAgentData;
  // The list holds a made-up brand, and names the engine beside the browser built on it.
  const brands = hints?.brands.filter(({ brand }) => !/not.*brand/i.test(brand)) ?? [];
  const browser = brands.find(({ brand }) => brand !== 'Chromium') ?? brands[0];
  return {
    model: browser ? `${browser.brand} ${browser.version}` : navigator.userAgent.slice(0, 255),
    osVersion: hints?.platform || null,
    ...managedIdentity(await managedConfig()),
    rooted: false,
  };
}) satisfies Platform['identity'];
