import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NameDialog } from '@/components/ui/overlays/NameDialog';
import { isNameTaken, type NamedMix } from '@/lib/ambience/named-mixes';
import { MAX_MIX_NAME_LENGTH } from '@/lib/limits';

type Props = {
  title: string;
  initialName: string;
  /** The mixes whose names are refused. */
  otherMixes: NamedMix[];
  onSubmit: (name: string) => boolean;
  onClose: () => void;
};

export function MixNameDialog({ otherMixes, ...dialogProps }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <NameDialog
      {...dialogProps}
      fieldLabel={t('ambience.mixes.name')}
      submitLabel={t('common.save')}
      maxLength={MAX_MIX_NAME_LENGTH}
      getError={(name) =>
        isNameTaken(name, otherMixes) ? t('ambience.mixes.nameTaken') : undefined
      }
    />
  );
}
