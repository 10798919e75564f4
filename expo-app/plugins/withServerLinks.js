const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const LINKED_PATH_PREFIXES = ['/competitions/', '/events/'];

function refuseServerUrl() {
  throw new Error("EXPO_PUBLIC_SERVER_URL in expo-app/.env must be the server's https:// address");
}

/** Lets the app open links to `serverUrl`. Without an HTTPS address, only the web app can be built. */
module.exports = function withServerLinks(config, { serverUrl }) {
  if (!serverUrl?.startsWith('https://')) {
    return withInfoPlist(withAndroidManifest(config, refuseServerUrl), refuseServerUrl);
  }
  const { hostname } = new URL(serverUrl);
  const intentFilter = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: LINKED_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host: hostname, pathPrefix })),
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${hostname}`] },
    android: { ...config.android, intentFilters: [intentFilter] },
  };
};
