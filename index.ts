import { registerApp } from '@/register-app';
import { createPhoneServices } from '@/services/create-phone-services';

registerApp({
  createServices: createPhoneServices,
  importDeferredRoots: () => import('@/deferred-roots'),
});
