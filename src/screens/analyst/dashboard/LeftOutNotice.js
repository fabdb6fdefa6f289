import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Table } from '../../../components/Table';
import { useAsAdmin } from '../../../hooks/useAsAdmin';
import { productName } from './wording';

const MOST_NAMED = 3;

/** Names the SKUs that figures in cases or value cannot count. */
export function LeftOutNotice({ figures: { leftOut, measure } }) {
  const { t } = useTranslation();
  const [listing, setListing] = useState(false);
  const completing = useAsAdmin(t('dashboard.leftOut.complete'), '/settings/catalogues');

  const title = t(`dashboard.leftOut.${measure}`, { count: leftOut.length });
  const nameOf = (product) => productName(t, product);
  const named = leftOut.slice(0, MOST_NAMED).map(nameOf).join(', ');
  const more = leftOut.length - MOST_NAMED;
  const names = more > 0 ? t('dashboard.leftOut.andMore', { names: named, count: more }) : named;

  return (
    <>
      <Notice
        title={title}
        message={t('dashboard.leftOut.remedy', { names })}
        action={more > 0 ? { label: t('dashboard.leftOut.showAll'), onPress: () => setListing(true) } : completing}
      />
      {listing && (
        <Sheet title={title} footer={completing && <Button {...completing} />} onClose={() => setListing(false)}>
          <Table
            label={title}
            columns={[{ key: 'sku', title: t('dashboard.filters.sku'), render: nameOf }]}
            rows={leftOut}
            keyOf={({ sku }) => sku}
            pageSize={10}
          />
        </Sheet>
      )}
    </>
  );
}
