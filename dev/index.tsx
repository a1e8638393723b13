import '@expo/metro-runtime';

import { registerApp } from '@/register-app';

import { createDevServices } from './dev-services';
import { DevFrame } from './menu/DevFrame';

const services = createDevServices();

registerApp(
  () => services,
  (app, launchStore) => (
    <DevFrame services={services} launchStore={launchStore}>
      {app}
    </DevFrame>
  ),
);
