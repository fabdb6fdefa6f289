import { useTranslation } from 'react-i18next';
import { owedMonths } from '../../../../domain/arrears';
import { Text } from '../../../components/Text';

/** Whose data is in, in one line. */
export function CoverageSummary({ distributors }) {
  const { t } = useTranslation();
  const late = distributors.filter((distributor) => owedMonths(distributor).length > 0);
  const settled = distributors.some(({ firstDay }) => firstDay) ? 'portal.summary.allIn' : 'portal.summary.nothingYet';
  return (
    <Text variant="section" heading={2} lines={2}>
      {late.length > 0 ? t('portal.summary.waiting', { count: late.length, name: late[0].name }) : t(settled)}
    </Text>
  );
}
