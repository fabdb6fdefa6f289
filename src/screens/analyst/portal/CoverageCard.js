import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { openingMonth } from '../../../../domain/arrears';
import { monthOf } from '../../../../domain/calendar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { MonthLegend } from './MonthLegend';
import { MonthPager } from './MonthPager';
import { MonthStrip } from './MonthStrip';
import { useMonthsInView } from './useMonthsInView';

export function CoverageCard({ distributor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const thisMonth = monthOf(distributor.today);
  const [lastMonth, setLastMonth] = useState(null);
  const months = useMonthsInView(lastMonth ?? openingMonth([distributor], thisMonth));
  const openReports = () =>
    navigation.popTo('Tabs', { screen: 'Portal', params: { tab: 'reports', distributorId: distributor.id } });

  return (
    <Card
      title={t('portal.overview.coverage')}
      action={<Button small variant="quiet" label={t('portal.overview.allReports')} onPress={openReports} />}
    >
      <Row>
        <MonthStrip distributor={distributor} months={months} />
      </Row>
      <Row wrap gap="xs" justify="space-between">
        <MonthPager months={months} thisMonth={thisMonth} onChange={setLastMonth} />
        <MonthLegend distributors={[distributor]} months={months} />
      </Row>
    </Card>
  );
}
