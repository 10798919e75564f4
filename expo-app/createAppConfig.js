const { readdirSync } = require('node:fs');
const path = require('node:path');
const tokens = require('./constants/tokens.json');
const english = require('./locales/en.json');
const { version } = require('./package.json');
const withNotificationIcon = require('./plugins/withNotificationIcon');

const BACKGROUND_COLOR = tokens.dark.page;
const FONT_FAMILIES = [
  { fontFamily: 'Inter', packageName: 'inter', styles: ['400Regular', '500Medium', '700Bold'] },
  {
    fontFamily: 'Noto Sans Arabic',
    packageName: 'noto-sans-arabic',
    styles: ['400Regular', '500Medium', '700Bold'],
  },
  { fontFamily: 'Orbitron', packageName: 'orbitron', styles: ['700Bold'] },
];

// Libraries declare these for features that the app does not use, and Google Play asks to justify them.
const UNUSED_ANDROID_PERMISSIONS = [
  'FOREGROUND_SERVICE_DATA_SYNC',
  'READ_EXTERNAL_STORAGE',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
  'USE_FULL_SCREEN_INTENT',
  'WRITE_EXTERNAL_STORAGE',
  'WRITE_SETTINGS',
];

// Notifee registers this repository itself, but too late for the on-demand configuration of `expo run:android`.
const NOTIFEE_REPOSITORY = path.join(
  require.resolve('@notifee/react-native/package.json'),
  '../android/libs',
);

const translatedLanguages = readdirSync(path.join(__dirname, 'locales'))
  .map((fileName) => path.parse(fileName))
  .filter(({ name, ext }) => ext === '.json' && name !== 'en')
  .map(({ name }) => name);

function buildPermissionTexts(language) {
  const { camera, photos } = { ...english.permissions, ...require(`./locales/${language}.json`).permissions };
  return { ios: { NSCameraUsageDescription: camera, NSPhotoLibraryUsageDescription: photos } };
}

function buildFontOptions() {
  const families = FONT_FAMILIES.map(({ fontFamily, packageName, styles }) => ({
    fontFamily,
    fontDefinitions: styles.map((style) => ({
      path: require.resolve(
        `@expo-google-fonts/${packageName}/${style}/${fontFamily.replaceAll(' ', '')}_${style}.ttf`,
      ),
      weight: parseInt(style),
    })),
  }));
  const fontPaths = families.flatMap(({ fontDefinitions }) => fontDefinitions.map((font) => font.path));
  return { android: { fonts: families }, ios: { fonts: fontPaths } };
}

module.exports = function createAppConfig({ projectRoot, name, applicationId, buildNumber = 1 }) {
  // Relative to the project, because the project in dev/ shares this file.
  const getImagePath = (fileName) =>
    path.relative(projectRoot, path.join(__dirname, 'assets/images', fileName));
  const cameraOptions = { cameraPermission: english.permissions.camera, microphonePermission: false };
  return {
    name,
    slug: 'loadcall',
    scheme: 'loadcall',
    version,
    platforms: ['ios', 'android', 'web'],
    userInterfaceStyle: 'automatic',
    backgroundColor: BACKGROUND_COLOR,
    icon: getImagePath('icon.png'),
    locales: Object.fromEntries(
      translatedLanguages.map((language) => [language, buildPermissionTexts(language)]),
    ),
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: String(buildNumber),
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: applicationId,
      versionCode: buildNumber,
      // A restored backup would give two devices one device id and one outbox.
      allowBackup: false,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((permission) => `android.permission.${permission}`),
      adaptiveIcon: {
        foregroundImage: getImagePath('adaptive-icon.png'),
        monochromeImage: getImagePath('adaptive-icon.png'),
        backgroundColor: BACKGROUND_COLOR,
      },
    },
    web: { output: 'single', favicon: getImagePath('favicon.png'), themeColor: tokens.dark.surface },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        { image: getImagePath('splash.png'), imageWidth: 200, backgroundColor: BACKGROUND_COLOR },
      ],
      ['expo-font', buildFontOptions()],
      // `supportsRTL` stays unset: on iOS it resets the direction to the device's at every launch.
      ['expo-localization', { supportedLocales: ['en', ...translatedLanguages] }],
      ['expo-camera', { ...cameraOptions, recordAudioAndroid: false }],
      ['expo-image-picker', { ...cameraOptions, photosPermission: english.permissions.photos }],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      '@react-native-community/datetimepicker',
      ['expo-build-properties', { android: { extraMavenRepos: [NOTIFEE_REPOSITORY] } }],
      withNotificationIcon,
    ],
  };
};
