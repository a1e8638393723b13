import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { SessionHeader } from '@/components/ui/SessionHeader';
import { sizes } from '@/constants/theme';
import type { CardSet } from '@/db/schema/library';
import { useGoBack } from '@/hooks/use-go-back';

type Props = {
  set: CardSet;
  subtitle?: string;
  progress?: ComponentProps<typeof ProgressBar>;
  /** The actions on the right. */
  children?: ReactNode;
};

export function StudyHeader({ set, subtitle, progress, children }: Props): ReactNode {
  const goBack = useGoBack({ pathname: '/sets/[setId]', params: { setId: set.id } });
  return (
    <>
      <SessionHeader title={set.name} subtitle={subtitle} onClose={goBack}>
        {children}
      </SessionHeader>
      {progress && (
        <View style={styles.progress}>
          <ProgressBar {...progress} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ progress: { paddingHorizontal: sizes.screenMargin } });
