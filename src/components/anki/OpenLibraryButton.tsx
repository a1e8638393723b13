import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';

/** Also closes the Import screen, so that Back leads from the library to Home. */
function openLibrary(): void {
  router.dismissTo('/');
  router.push('/library');
}

export function OpenLibraryButton(): ReactNode {
  const { t } = useTranslation();
  return <Button label={t('anki.result.openLibrary')} onPress={openLibrary} />;
}
