import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardLimitDialog } from '@/components/pro/CardLimitDialog';
import { LanguageSheet } from '@/components/study/LanguageSheet';
import { ListSection } from '@/components/ui/lists/ListSection';
import { SwitchRow } from '@/components/ui/lists/SwitchRow';
import { ConfirmationDialog } from '@/components/ui/overlays/ConfirmationDialog';
import { icons } from '@/constants/icons';
import { countRemovableReverseCards } from '@/db/notes/reverse-cards';
import type { CardSet } from '@/db/schema/library';
import { useRequirePro } from '@/hooks/pro/use-pro';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { setReverseCards } from '@/stores/library/set-reverse-cards';

type OpenDialog = { kind: 'cardLimit' | 'removal'; cardCount: number };

type Props = { set: CardSet; isOpen: boolean; onClose: () => void };

/**
 * The language sheet with the switch for reverse cards, and that switch's dialogs. Keep it mounted
 * while it is closed, so that it can add the cards after a visit to the Paywall.
 */
export function LanguageOverlays({ set, isOpen, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const requirePro = useRequirePro();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const closeDialog = (): void => setDialog(null);

  async function saveReverseCards(hasReverseCards: boolean): Promise<void> {
    closeDialog();
    const { status, cardCount } = await setReverseCards(runtime, set.id, hasReverseCards);
    if (status === 'cardLimit') {
      onClose();
      setDialog({ kind: 'cardLimit', cardCount });
    } else if (status === 'completed' && cardCount > 0) {
      const key = hasReverseCards ? 'added' : 'removed';
      const message = t(`setDetail.reverse.${key}`, { count: cardCount });
      runtime.showToast({ message, tone: 'success' });
    }
  }

  function switchReverseCards(isOn: boolean): void {
    const cardCount = isOn ? 0 : countRemovableReverseCards(runtime.database, set.id);
    if (cardCount > 0) setDialog({ kind: 'removal', cardCount });
    else void saveReverseCards(isOn);
  }

  if (dialog?.kind === 'cardLimit') {
    return (
      <CardLimitDialog
        addedCount={dialog.cardCount}
        onOpenPaywall={() => requirePro('cardLimit', () => void saveReverseCards(true))}
        onClose={closeDialog}
      />
    );
  }
  if (dialog?.kind === 'removal') {
    return (
      <ConfirmationDialog
        title={t('setDetail.reverse.removeTitle', { count: dialog.cardCount })}
        message={t('setDetail.reverse.removeMessage')}
        confirmLabel={t('setDetail.reverse.remove')}
        isDestructive
        onConfirm={() => void saveReverseCards(false)}
        onCancel={closeDialog}
      />
    );
  }
  if (!isOpen) return null;
  return (
    <LanguageSheet setId={set.id} onClose={onClose}>
      <ListSection>
        <SwitchRow
          title={t('setDetail.reverse.title')}
          subtitle={t('setDetail.reverse.subtitle')}
          symbol={icons.swap}
          isOn={set.hasReverseCards}
          onChange={switchReverseCards}
        />
      </ListSection>
    </LanguageSheet>
  );
}
