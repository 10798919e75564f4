const { readFileSync } = require('node:fs');
const path = require('node:path');
const { generateSW } = require('workbox-build');

const MAX_RUNTIME_ENTRY_COUNT = 150;

/** The scripts and style sheets that index.html loads. */
function listEntryFiles(outputDirectory) {
  return readFileSync(path.join(outputDirectory, 'index.html'), 'utf8').match(/_expo\/static\/[^"]+/g);
}

async function buildServiceWorker(outputDirectory) {
  await generateSW({
    swDest: path.join(outputDirectory, 'sw.js'),
    globDirectory: outputDirectory,
    // What every follower needs. Other scripts and fonts are cached when they are first used.
    globPatterns: [
      'index.html',
      ...listEntryFiles(outputDirectory),
      'assets/**/{inter-latin.,inter-european,orbitron}*.woff2',
      'assets/**/*.ttf',
    ],
    // Lets the precache reuse what the page has just downloaded.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    maximumFileSizeToCacheInBytes: 5_000_000,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    runtimeCaching: [
      {
        urlPattern: /\/(_expo\/static|assets)\//,
        handler: 'CacheFirst',
        options: { cacheName: 'static', expiration: { maxEntries: MAX_RUNTIME_ENTRY_COUNT } },
      },
      { urlPattern: /\/vendor\//, handler: 'StaleWhileRevalidate', options: { cacheName: 'vendor' } },
    ],
    importScripts: ['/notificationClick.js'],
    clientsClaim: true,
    skipWaiting: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
}

module.exports = { buildServiceWorker };
