import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';
import { withApplication, withXmlResource } from './android-resources';

/** The players read sealed media from a socket of the app's own at this address. */
const loopback = '127.0.0.1';

interface Options {
  /** Lets a development build reach Metro on the local network. */
  development: boolean;
  /** Android distrusts authorities added by the user or by device management unless told. */
  addedAuthorities: boolean;
}

export const withHttpsOnly: ConfigPlugin<Options> = (config, { development, addedAuthorities }) => {
  const xml = `<network-security-config>
  <base-config cleartextTrafficPermitted="${development}">
    <trust-anchors>
      <certificates src="system" />${addedAuthorities ? '<certificates src="user" />' : ''}
    </trust-anchors>
  </base-config>
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="false">${loopback}</domain>
  </domain-config>
</network-security-config>`;
  config = withXmlResource(config, { name: 'network_security', xml });
  config = withApplication(config, ({ $ }) => {
    $['android:networkSecurityConfig'] = '@xml/network_security';
  });
  return withInfoPlist(config, (mod) => {
    mod.modResults.NSAppTransportSecurity = {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: development,
      NSExceptionDomains: { [loopback]: { NSExceptionAllowsInsecureHTTPLoads: true } },
    };
    return mod;
  });
};
