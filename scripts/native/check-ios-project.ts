import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';

import { TEXT_FONT_FILE_NAMES } from './text-fonts';

const PRODUCTION_ENTITLEMENTS = [
  'aps-environment',
  'com.apple.developer.usernotifications.time-sensitive',
  'com.apple.security.application-groups',
];

function checkInfoPlist(sourceDirectory: string): void {
  const infoPlist = plist.parse(readFileSync(path.join(sourceDirectory, 'Info.plist'), 'utf8'));
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  const [ankiType] = infoPlist.UTImportedTypeDeclarations;

  assert.deepEqual(infoPlist.UIBackgroundModes, ['audio']);
  assert.deepEqual(infoPlist.UIAppFonts, TEXT_FONT_FILE_NAMES);
  assert.deepEqual(usageKeys.sort(), [
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  assert.ok(infoPlist.UIApplicationSceneManifest, 'Info.plist must adopt the scene lifecycle');
  assert.deepEqual(ankiType.UTTypeTagSpecification['public.filename-extension'], [
    'apkg',
    'colpkg',
  ]);
  assert.ok(
    infoPlist.CFBundleDocumentTypes[0].LSItemContentTypes.includes(ankiType.UTTypeIdentifier),
    `CFBundleDocumentTypes must list ${ankiType.UTTypeIdentifier}`,
  );
}

/** The dev app has no entitlement and no extension, so that a free Apple account can sign it. */
export function checkIosProject(projectDirectory: string, isProduction: boolean): void {
  const sourceDirectory = IOSConfig.Paths.getSourceRoot(projectDirectory);
  const entitlementsPath = path.join(
    sourceDirectory,
    `${path.basename(sourceDirectory)}.entitlements`,
  );
  const entitlements = plist.parse(readFileSync(entitlementsPath, 'utf8'));
  const xcodeProject = readFileSync(IOSConfig.Paths.getPBXProjectPath(projectDirectory), 'utf8');

  checkInfoPlist(sourceDirectory);
  assert.deepEqual(Object.keys(entitlements).sort(), isProduction ? PRODUCTION_ENTITLEMENTS : []);
  assert.equal(
    xcodeProject.includes('com.apple.product-type.app-extension'),
    isProduction,
    'Only the production app must have the share extension',
  );
}
