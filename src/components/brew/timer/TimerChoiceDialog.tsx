import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { icons } from '@/constants/icons';
import { spacing } from '@/constants/theme';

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
      <View style={styles.buttons}>
        <Button {...keepAction} />
        <Button {...discardAction} variant="secondary" symbol={icons.trash} />
        <Button {...cancelAction} variant="text" />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.sm, marginBottom: -spacing.sm } });
