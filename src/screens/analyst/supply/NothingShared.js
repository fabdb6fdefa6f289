import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { useViewParams } from '../../../hooks/useViewParams';

/** The empty state of a list that only distributors can add to. It leads to them. */
export function NothingShared({ icon, texts }) {
  const { t } = useTranslation();
  const [, change] = useViewParams();
  const action = { label: t('supply.seeDistributors'), onPress: () => change({ tab: 'distributors' }) };
  return <EmptyState icon={icon} {...t(texts, { returnObjects: true })} action={action} />;
}
