import '@expo/metro-runtime';

import { Platform } from 'react-native';

import { registerApp } from '@/register-app';

import { createDevServices } from './dev-services';
import { FontLoader } from './FontLoader';
import { DevFrame } from './menu/DevFrame';
import { emulatePhoneText } from './preview/emulate-phone-text';
import { loadPreviewFonts } from './preview/load-preview-fonts';

const services = createDevServices();

registerApp({
  createServices: () => services,
  importDeferredRoots: () => import('./deferred-roots'),
  wrapApp: (app, launchStore) => (
    <DevFrame services={services} launchStore={launchStore}>
      {Platform.OS === 'web' ? app : <FontLoader>{app}</FontLoader>}
    </DevFrame>
  ),
});

// React renders in a later task, so this runs before any text and while the database opens.
if (Platform.OS === 'web') {
  loadPreviewFonts();
  emulatePhoneText();
}
