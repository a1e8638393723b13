const fs = require('node:fs');
const path = require('node:path');

const { version } = require('./package.json');

const BACKGROUND_COLOR = '#141414';
const APPLICATION_ID = 'app.nuthatch';

/** The files that Android offers to share with or open in the app. */
const IMPORT_MIME_TYPES = [
  'text/plain',
  'text/markdown',
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  'application/vnd.openxmlformats-officedocument.presentationml.presentation',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/apkg',
  'application/colpkg',
  'application/vnd.anki',
  'application/x-apkg',
  // Most providers report this type for an Anki package.
  'application/octet-stream',
];

/** The importable file types that iOS does not define itself. */
const IMPORTED_TYPE_DECLARATIONS = [
  {
    UTTypeIdentifier: `${APPLICATION_ID}.anki-package`,
    UTTypeDescription: 'Anki package',
    UTTypeConformsTo: ['public.data'],
    UTTypeTagSpecification: { 'public.filename-extension': ['apkg', 'colpkg'] },
  },
  {
    UTTypeIdentifier: 'net.daringfireball.markdown',
    UTTypeDescription: 'Markdown',
    UTTypeConformsTo: ['public.plain-text'],
    UTTypeTagSpecification: { 'public.filename-extension': ['md', 'markdown'] },
  },
];

const IMPORT_DOCUMENT_TYPE = {
  CFBundleTypeName: 'Notes and decks',
  CFBundleTypeRole: 'Viewer',
  LSHandlerRank: 'Alternate',
  LSItemContentTypes: [
    'public.plain-text',
    'public.comma-separated-values-text',
    'public.tab-separated-values-text',
    'org.openxmlformats.wordprocessingml.document',
    'org.openxmlformats.presentationml.presentation',
    'org.openxmlformats.spreadsheetml.sheet',
    ...IMPORTED_TYPE_DECLARATIONS.map((declaration) => declaration.UTTypeIdentifier),
  ],
};

/** Embedded, so that start-up does not wait for them to load. */
const TEXT_FONT_PATHS = ['300Light', '400Regular', '600SemiBold', '700Bold', '800ExtraBold'].map(
  (weight) => require.resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`),
);

/** expo-symbols draws Android's icons in this font. Embedded, it is ready for the first frame. */
const SYMBOL_FONT_PATH =
  require.resolve('@expo-google-fonts/material-symbols/400Regular/MaterialSymbols_400Regular.ttf');

/** @param {import('expo/config').ConfigContext} context */
module.exports = ({ projectRoot }, { hasShareExtension = true } = {}) => {
  // `dev/` extends this config, and Expo resolves asset paths from each project's own root.
  const resolveAsset = (assetPath) =>
    `./${path.relative(projectRoot, path.join(__dirname, 'assets', assetPath))}`;
  const cueFileNames = fs.readdirSync(path.join(__dirname, 'assets/sounds/cues'));

  return {
    name: 'Nuthatch',
    slug: 'nuthatch',
    scheme: 'nuthatch',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    experiments: { reactCompiler: true },
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    icon: resolveAsset('icons/icon.png'),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
      infoPlist: {
        CFBundleDocumentTypes: [IMPORT_DOCUMENT_TYPE],
        LSSupportsOpeningDocumentsInPlace: false,
        UTImportedTypeDeclarations: IMPORTED_TYPE_DECLARATIONS,
      },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: resolveAsset('icons/adaptive-foreground.png'),
        backgroundImage: resolveAsset('icons/adaptive-background.png'),
        monochromeImage: resolveAsset('icons/adaptive-monochrome.png'),
      },
      intentFilters: [
        {
          action: 'VIEW',
          category: ['DEFAULT'],
          data: IMPORT_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
        },
      ],
      permissions: [
        'android.permission.SCHEDULE_EXACT_ALARM',
        'android.permission.USE_EXACT_ALARM',
        'android.permission.WAKE_LOCK',
      ],
      blockedPermissions: [
        'android.permission.INTERNET',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.RECORD_AUDIO',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      ['expo-localization', { supportsRTL: false }],
      // An app built with Xcode 27 crashes at launch without the scene lifecycle.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      ['expo-font', { fonts: TEXT_FONT_PATHS, android: { fonts: [SYMBOL_FONT_PATH] } }],
      [
        'expo-image-picker',
        {
          cameraPermission: 'Take a photo for a card or a book cover.',
          photosPermission: 'Choose a picture for a card or a book cover.',
          microphonePermission: false,
        },
      ],
      [
        'expo-sharing',
        {
          ios: {
            enabled: hasShareExtension,
            appGroupId: `group.${APPLICATION_ID}`,
            activationRule: { supportsText: true, supportsFileWithMaxCount: 1 },
          },
          android: { enabled: true, singleShareMimeTypes: IMPORT_MIME_TYPES },
        },
      ],
      [
        'expo-audio',
        { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
      ],
      [
        'expo-notifications',
        {
          icon: resolveAsset('icons/notification.png'),
          sounds: cueFileNames.map((fileName) => resolveAsset(`sounds/cues/${fileName}`)),
        },
      ],
      [
        'expo-splash-screen',
        {
          image: resolveAsset('icons/splash.png'),
          imageWidth: 180,
          backgroundColor: BACKGROUND_COLOR,
        },
      ],
    ],
  };
};
