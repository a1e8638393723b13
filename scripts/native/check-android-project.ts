import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig, type AndroidManifest } from 'expo/config-plugins';

import { TEXT_FONT_FILE_NAMES } from './text-fonts';

/** Libraries add their own, such as `CAMERA`, when Gradle merges the manifests. */
const PRODUCTION_PERMISSIONS = [
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'MODIFY_AUDIO_SETTINGS',
  'SCHEDULE_EXACT_ALARM',
  'USE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
];

function checkPermissions({ manifest }: AndroidManifest, isProduction: boolean): void {
  const permissionNames = manifest['uses-permission']
    ?.filter((element) => element.$['tools:node'] !== 'remove')
    .map((element) => element.$['android:name'].replace('android.permission.', ''));
  const expectedNames = isProduction
    ? PRODUCTION_PERMISSIONS
    : [...PRODUCTION_PERMISSIONS, 'INTERNET'];

  assert.deepEqual(new Set(permissionNames), new Set(expectedNames));
}

function checkIntentFilter(manifest: AndroidManifest, actionName: string): void {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);
  const mimeTypes = (activity['intent-filter'] ?? [])
    .filter(({ action }) => action?.[0]?.$['android:name'] === actionName)
    .flatMap(({ data = [] }) => data.map((element) => element.$['android:mimeType']));

  for (const mimeType of ['text/plain', 'text/csv', 'application/octet-stream']) {
    assert.ok(mimeTypes.includes(mimeType), `${actionName} must accept ${mimeType}`);
  }
}

export async function checkAndroidProject(
  projectDirectory: string,
  isProduction: boolean,
): Promise<void> {
  const sourceDirectory = path.join(projectDirectory, 'android/app/src/main');
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(sourceDirectory, 'AndroidManifest.xml'),
  );
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);

  checkPermissions(manifest, isProduction);
  checkIntentFilter(manifest, 'android.intent.action.SEND');
  checkIntentFilter(manifest, 'android.intent.action.VIEW');
  assert.deepEqual(
    application.service?.map((element) => element.$['android:foregroundServiceType']),
    ['mediaPlayback'],
  );
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.deepEqual(readdirSync(path.join(sourceDirectory, 'assets/fonts')), [
    ...TEXT_FONT_FILE_NAMES,
    'MaterialSymbols_400Regular.ttf',
  ]);
}
