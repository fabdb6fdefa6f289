import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { addMonths, later, monthOf } from '../../../../domain/calendar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Lead } from '../../../components/Lead';
import { Row } from '../../../components/Row';
import { space } from '../../../styles/theme';
import { formatDayRange } from '../../../utils/format';
import { ReportFrame } from './ReportFrame';
import { ReportHistory } from './ReportHistory';
import { ReportMonths } from './ReportMonths';
import { REPORT_STATES, shownState } from './reportStates';
import { ReportTotals } from './ReportTotals';

/** The tab that shows what a published report has brought in. */
function destinationOf({ kind, distributorId, fromDay, toDay }) {
  if (kind === 'stock') return { screen: 'Portal', params: { tab: 'stock', distributorId } };
  if (kind === 'outlets') return { screen: 'Dashboard', params: { distributorId } };
  const to = monthOf(toDay);
  return { screen: 'Dashboard', params: { from: later(monthOf(fromDay), addMonths(to, -2)), to } };
}

export function ResultStep({ query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const report = query.data;
  const { kind, fromDay, toDay, distributorId } = report;
  const published = report.state === 'published';
  const state = shownState(report);
  const range = fromDay && formatDayRange(fromDay, toDay);
  const openFigures = {
    label: t(kind === 'stock' ? 'reports.result.openStock' : 'reports.result.openDashboard'),
    onPress: () => navigation.popTo('Tabs', destinationOf(report)),
  };
  const openEndMonth = {
    label: t('reports.result.openEndMonth'),
    onPress: () => navigation.navigate('Distributor', { id: distributorId, tab: 'settings' }),
  };

  return (
    <ReportFrame query={query}>
      <Card style={styles.outcome}>
        <Lead
          {...REPORT_STATES[state]}
          title={t(`reports.states.${state}`)}
          message={t(`reports.result.${kind}.${state}`, { range })}
        />
        <Row wrap gap="md" justify="center">
          {published && <Button {...(state === 'pastEnd' ? openEndMonth : openFigures)} style={styles.button} />}
          <Button
            variant="secondary"
            label={t('reports.uploadAnother')}
            onPress={() => navigation.replace('Upload', published ? undefined : { distributorId, kind })}
            style={styles.button}
          />
        </Row>
      </Card>
      <ReportTotals report={report} />
      <ReportHistory report={report} />
      <ReportMonths totals={report.preview?.months} />
    </ReportFrame>
  );
}

const styles = StyleSheet.create({
  outcome: { gap: space.gutter, paddingVertical: space.section },
  button: { minWidth: 220 },
});
