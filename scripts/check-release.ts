import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './run-expo';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/?(dev|test|e2e|bench|scripts|node_modules\/(sql\.js|idb-keyval|react-native-web))\//;

type ManifestElement = { $: Record<string, string> };
type NativeConfig = {
  ios: { infoPlist: { UIBackgroundModes?: string[]; NSMicrophoneUsageDescription?: string } };
  android: {
    manifest: {
      manifest: {
        'uses-permission': ManifestElement[];
        application: [ManifestElement & { service: ManifestElement[] }];
      };
    };
  };
};

function checkBundleSources(platform: string): void {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sourcePaths: string[] = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    );

  assert.ok(
    sourcePaths.includes('/src/register-app.tsx'),
    `The ${platform} source map must list /src/register-app.tsx`,
  );
  assert.deepEqual(
    sourcePaths.filter((sourcePath) => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath)),
    [],
  );
}

function checkInfoPlist({ infoPlist }: NativeConfig['ios']): void {
  assert.deepEqual(infoPlist.UIBackgroundModes, ['audio']);
  assert.equal(infoPlist.NSMicrophoneUsageDescription, undefined);
}

function checkAndroidManifest({ manifest: { manifest } }: NativeConfig['android']): void {
  const permissionNames = manifest['uses-permission']
    .filter((element) => element.$['tools:node'] !== 'remove')
    .map((element) => element.$['android:name']?.replace('android.permission.', ''));
  const [application] = manifest.application;

  assert.deepEqual(permissionNames.sort(), [
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'MODIFY_AUDIO_SETTINGS',
    'SCHEDULE_EXACT_ALARM',
    'USE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
  assert.deepEqual(
    application.service.map((element) => element.$['android:foregroundServiceType']),
    ['mediaPlayback'],
  );
  assert.equal(application.$['android:allowBackup'], 'false');
}

const nativeConfig: NativeConfig = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']))
  ._internal.modResults;
checkInfoPlist(nativeConfig.ios);
checkAndroidManifest(nativeConfig.android);
console.log('The native config has background audio and exact alarms, and no microphone use.');

console.log(runExpo(['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY]));
PLATFORMS.forEach(checkBundleSources);
console.log('The iOS and Android bundles contain no development code.');
