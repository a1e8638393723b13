import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardImage } from '@/components/cards/media/CardImage';
import { ImagePickerSheet } from '@/components/cards/media/ImagePickerSheet';
import { SoundButton } from '@/components/cards/media/SoundButton';
import { icons } from '@/constants/icons';
import type { CardForm } from '@/hooks/cards/use-card-form';
import { removeMedia, type SideName } from '@/lib/cards/editor/editor-draft';
import { isImageFile } from '@/lib/media/media-file-name';

import { ChipRow } from './ChipRow';
import { OcclusionEditor } from './occlusion/OcclusionEditor';
import { ToolChip } from './ToolChip';

type Props = { sideName: SideName; form: CardForm };

/** Offers an image for a side that has none. */
export function AddImageChip({ sideName, form }: Props): ReactNode {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const mediaKey = `${sideName}Media` as const;
  const media = form.draft[mediaKey];
  if (media.some(isImageFile)) return null;

  function addImages(fileNames: string[]): void {
    setIsPickerOpen(false);
    form.updateDraft({ [mediaKey]: [...media, ...fileNames] });
  }

  return (
    <>
      <ToolChip
        label={t('cards.image.title')}
        aria-label={t(`cards.editor.${sideName}.addImage`)}
        symbol={icons.image}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <ImagePickerSheet
          title={t(`cards.editor.${sideName}.addImage`)}
          onPick={addImages}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function SideImage({ sideName, form, fileName }: Props & { fileName: string }): ReactNode {
  const { t } = useTranslation();
  const { draft, initialDraft, updateDraft } = form;
  const [overlay, setOverlay] = useState<'picker' | 'occlusion' | null>(null);
  const mediaKey = `${sideName}Media` as const;
  const media = draft[mediaKey];
  const isFirstFrontImage = sideName === 'front' && fileName === media.find(isImageFile);
  const boxes = isFirstFrontImage ? draft.occlusionBoxes : [];
  // A note makes its cards from either deletions or boxes.
  const canEditBoxes = boxes.length > 0 || (isFirstFrontImage && draft.deletions.length === 0);

  function replaceImage([newFileName]: [string, ...string[]]): void {
    setOverlay(null);
    updateDraft({
      [mediaKey]: media.map((name) => (name === fileName ? newFileName : name)),
    });
  }

  return (
    <>
      <CardImage fileName={fileName} masks={boxes.map((box) => ({ ...box, state: 'covered' }))} />
      <ChipRow>
        {canEditBoxes && (
          <ToolChip
            label={t('cards.occlusion.title')}
            symbol={icons.occlusion}
            onPress={() => setOverlay('occlusion')}
          />
        )}
        <ToolChip
          label={t('cards.editor.replace')}
          aria-label={t(`cards.editor.${sideName}.replaceImage`)}
          onPress={() => setOverlay('picker')}
        />
        <ToolChip
          label={t('cards.editor.remove')}
          aria-label={t(`cards.editor.${sideName}.removeImage`)}
          onPress={() => updateDraft(removeMedia(draft, sideName, fileName))}
        />
      </ChipRow>
      {overlay === 'picker' && (
        <ImagePickerSheet
          title={t(`cards.editor.${sideName}.replaceImage`)}
          onPick={replaceImage}
          onClose={() => setOverlay(null)}
        />
      )}
      {overlay === 'occlusion' && (
        <OcclusionEditor
          fileName={fileName}
          boxes={boxes}
          savedBoxes={initialDraft.occlusionBoxes}
          onChange={(occlusionBoxes) => updateDraft({ occlusionBoxes })}
          onClose={() => setOverlay(null)}
        />
      )}
    </>
  );
}

/** The images and sounds of one side, each with its actions. */
export function SideMedia({ sideName, form }: Props): ReactNode {
  const { t } = useTranslation();
  const { draft, updateDraft } = form;

  return [...new Set(draft[`${sideName}Media`])].map((fileName) =>
    isImageFile(fileName) ? (
      <SideImage key={fileName} sideName={sideName} form={form} fileName={fileName} />
    ) : (
      <ChipRow key={fileName}>
        <SoundButton fileName={fileName} />
        <ToolChip
          label={t('cards.editor.remove')}
          aria-label={t('cards.sound.remove')}
          onPress={() => updateDraft(removeMedia(draft, sideName, fileName))}
        />
      </ChipRow>
    ),
  );
}
