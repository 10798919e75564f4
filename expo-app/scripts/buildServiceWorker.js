const path = require('node:path');
const { generateSW } = require('workbox-build');

// Expo names a route's script after its file. These open offline without having been visited.
const PRECACHED_SCRIPT_NAMES = [
  '__*',
  '_layout',
  'index',
  'search',
  'settings',
  'my-event',
  'manifest',
  'results',
  'teams',
  'documents',
  'photos',
  'notices',
  'schedule',
  'weather',
  'channels',
  'today',
  'sports',
  'medals',
  'pass',
  '?teamId?',
  '?entrantId?',
  '?channelId?',
];
const MAX_RUNTIME_ENTRY_COUNT = 150;

async function buildServiceWorker(outputDirectory) {
  await generateSW({
    swDest: path.join(outputDirectory, 'sw.js'),
    globDirectory: outputDirectory,
    globPatterns: [
      'index.html',
      '_expo/static/css/*.css',
      `_expo/static/js/web/{${PRECACHED_SCRIPT_NAMES.join()}}-${'[0-9a-f]'.repeat(32)}.js`,
      'assets/**/*-latin-[0-9]*.woff2',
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
