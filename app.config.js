const fs = require('node:fs');
const path = require('node:path');

const { version } = require('./package.json');

const BACKGROUND_COLOR = '#141414';
const APPLICATION_ID = 'app.nuthatch';

/** @param {import('expo/config').ConfigContext} context */
module.exports = ({ projectRoot }) => {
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
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    icon: resolveAsset('icons/icon.png'),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: resolveAsset('icons/adaptive-foreground.png'),
        backgroundImage: resolveAsset('icons/adaptive-background.png'),
        monochromeImage: resolveAsset('icons/adaptive-monochrome.png'),
      },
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
