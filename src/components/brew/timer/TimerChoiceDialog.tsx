import type { ReactNode } from 'react';

import { Button } from '@/components/ui/buttons/Button';
import { Dialog } from '@/components/ui/overlays/Dialog';
import { DialogButtons } from '@/components/ui/overlays/DialogButtons';
import { icons } from '@/constants/icons';

type Action = { label: string; onPress: () => void };

type Props = {
  title: string;
  message: string;
  keepAction: Action;
  discardAction: Action;
  cancelAction: Action;
};

/** Asks whether to keep or discard an unfinished timer. */
export function TimerChoiceDialog({
  title,
  message,
  keepAction,
  discardAction,
  cancelAction,
}: Props): ReactNode {
  return (
    <Dialog title={title} message={message} onClose={cancelAction.onPress}>
      <DialogButtons>
        <Button {...keepAction} />
        <Button {...discardAction} variant="secondary" symbol={icons.trash} />
        <Button {...cancelAction} variant="text" />
      </DialogButtons>
    </Dialog>
  );
}
