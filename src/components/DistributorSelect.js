import { useTranslation } from 'react-i18next';
import { Select } from './Select';

/** The file distributor that a supplier's outlets belong to, or none yet. */
export function DistributorSelect({ distributors, ...select }) {
  const { t } = useTranslation();
  const options = [
    { value: null, label: t('catalogue.distributor.none') },
    ...distributors.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const hint = t(distributors.length > 0 ? 'catalogue.distributor.needed' : 'catalogue.distributor.noneYet');
  return <Select options={options} hint={!select.value && hint} {...select} />;
}
