import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '@/components/ui/lists/Divider';
import { ListRow } from '@/components/ui/lists/ListRow';
import { TopSheet } from '@/components/ui/overlays/TopSheet';
import { icons } from '@/constants/icons';

import { LanguageSheet } from './LanguageSheet';

type Props = { title: string; setId: string; onClose: () => void; children: ReactNode };

/** The option rows of a study mode, then the languages of `setId`. Open while mounted. */
export function OptionsSheet({ title, setId, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const [isChoosingLanguages, setIsChoosingLanguages] = useState(false);
  if (isChoosingLanguages) return <LanguageSheet setId={setId} onClose={onClose} />;

  return (
    <TopSheet title={title} closeLabel={t('study.options.close')} onClose={onClose}>
      {children}
      <Divider />
      <ListRow
        title={t('study.speech.title')}
        symbol={icons.globe}
        onPress={() => setIsChoosingLanguages(true)}
      />
    </TopSheet>
  );
}
