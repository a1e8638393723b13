import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/lists/ListRow';
import { ListSection } from '@/components/ui/lists/ListSection';
import { ConfirmationDialog } from '@/components/ui/overlays/ConfirmationDialog';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { icons } from '@/constants/icons';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useSingleFlight } from '@/hooks/ui/use-single-flight';
import type { ImageSource } from '@/services/image-picker/image-picker';
import { pickAndStoreImages } from '@/stores/cards/pick-images';

type Props = {
  title: string;
  maxCount?: number;
  /** Receives the names of the stored files. The caller then unmounts the sheet. */
  onPick: (fileNames: [string, ...string[]]) => void;
  onClose: () => void;
};

/** Offers the camera and the photo library, and stores what the user picks. Open while mounted. */
export function ImagePickerSheet({ title, maxCount = 1, onPick, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [isDenied, setIsDenied] = useState(false);

  const pickImages = useSingleFlight(async (source: ImageSource) => {
    const result = await pickAndStoreImages(runtime, source, maxCount);
    if (result === 'denied') return setIsDenied(true);
    const [firstFileName, ...otherFileNames] = result;
    if (firstFileName) onPick([firstFileName, ...otherFileNames]);
    else onClose();
  });

  function openSystemSettings(): void {
    setIsDenied(false);
    runtime.services.device.openSystemSettings().catch(runtime.services.logError);
  }

  if (isDenied) {
    return (
      <ConfirmationDialog
        title={t('cards.picker.denied.title')}
        message={t('cards.picker.denied.message')}
        confirmLabel={t('cards.picker.denied.confirm')}
        cancelLabel={t('cards.picker.denied.cancel')}
        onConfirm={openSystemSettings}
        onCancel={() => setIsDenied(false)}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <ListSection>
        <ListRow
          title={t('cards.picker.camera')}
          symbol={icons.camera}
          hasChevron={false}
          onPress={() => pickImages('camera')}
        />
        <ListRow
          title={t('cards.picker.library')}
          subtitle={maxCount > 1 ? t('cards.picker.libraryLimit', { maxCount }) : undefined}
          symbol={icons.images}
          hasChevron={false}
          onPress={() => pickImages('library')}
        />
      </ListSection>
    </Sheet>
  );
}
