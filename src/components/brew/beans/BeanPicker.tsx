import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { ListRow } from '@/components/ui/lists/ListRow';
import { ListSection } from '@/components/ui/lists/ListSection';
import { ChoiceSheet } from '@/components/ui/overlays/ChoiceSheet';
import { NameDialog } from '@/components/ui/overlays/NameDialog';
import { icons } from '@/constants/icons';
import { listBeans, saveBean } from '@/db/brew/beans';
import { useQuery, useTodayKey } from '@/hooks/runtime/use-query';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { formatRoastAge, joinDetails } from '@/i18n/brew-text';
import { MAX_NAME_LENGTH } from '@/lib/brew/ranges';

const NO_BEAN_ID = '';

type Props = { beanId: string | null; onChange: (beanId: string | null) => void };

/** A row that selects a bean, or adds one by its name alone. */
export function BeanPicker({ beanId, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { commit } = useRuntime();
  const todayKey = useTodayKey();
  const beans = useQuery(listBeans);
  const [overlay, setOverlay] = useState<'list' | 'name' | null>(null);

  function selectBean(id: string): void {
    setOverlay(null);
    onChange(id === NO_BEAN_ID ? null : id);
  }

  function addBean(name: string): boolean {
    const result = commit((transaction) => saveBean(transaction, { name }));
    if (result.isCommitted) onChange(result.value);
    return result.isCommitted;
  }

  return (
    <>
      <ListSection>
        <ListRow
          title={t('brew.setup.bean')}
          symbol={icons.bag}
          value={beans.find(({ id }) => id === beanId)?.name ?? t('brew.setup.noBean')}
          onPress={() => setOverlay(beans.length > 0 ? 'list' : 'name')}
        />
      </ListSection>
      {overlay === 'list' && (
        <ChoiceSheet
          title={t('brew.setup.bean')}
          choices={[
            { id: NO_BEAN_ID, title: t('brew.setup.noBean') },
            ...beans.map(({ id, name, roaster, roastDate }) => ({
              id,
              title: name,
              subtitle: joinDetails(roaster, roastDate && formatRoastAge(roastDate, todayKey)),
            })),
          ]}
          selectedId={beanId ?? NO_BEAN_ID}
          onSelect={selectBean}
          onClose={() => setOverlay(null)}
        >
          <Button
            variant="secondary"
            symbol={icons.add}
            label={t('brew.beans.add')}
            onPress={() => setOverlay('name')}
          />
        </ChoiceSheet>
      )}
      {overlay === 'name' && (
        <NameDialog
          title={t('brew.beans.add')}
          fieldLabel={t('brew.beans.name')}
          placeholder={t('brew.beans.namePlaceholder')}
          submitLabel={t('brew.beans.addName')}
          maxLength={MAX_NAME_LENGTH}
          onSubmit={addBean}
          onClose={() => setOverlay(null)}
        />
      )}
    </>
  );
}
