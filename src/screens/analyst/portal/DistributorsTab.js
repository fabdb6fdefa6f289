import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Loaded } from '../../../components/Loaded';
import { useAsAdmin } from '../../../hooks/useAsAdmin';
import { useDistributors } from '../../../hooks/useDistributors';
import { AddDistributorDialog } from './AddDistributorDialog';
import { DistributorList } from './DistributorList';

export function DistributorsTab() {
  const { t } = useTranslation();
  const [adding, setAdding] = useState(false);
  const add = () => setAdding(true);
  const linking = useAsAdmin(t('portal.link.action'), '/settings/links/new');

  return (
    <>
      <Loaded query={useDistributors()}>
        {({ distributors, thisMonth }) =>
          distributors.length > 0 ? (
            <DistributorList distributors={distributors} thisMonth={thisMonth} linking={linking} onAdd={add} />
          ) : (
            <EmptyState
              icon="business-outline"
              title={t('portal.empty.title')}
              message={t('portal.empty.message')}
              action={{ label: t('portal.empty.action'), onPress: add }}
              otherAction={linking}
            />
          )
        }
      </Loaded>
      {adding && <AddDistributorDialog onClose={() => setAdding(false)} />}
    </>
  );
}
