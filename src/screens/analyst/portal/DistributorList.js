import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasGoneSilent, openingMonth } from '../../../../domain/arrears';
import { earlier } from '../../../../domain/calendar';
import { month as monthSchema } from '../../../../domain/schemas/common';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { SearchField } from '../../../components/SearchField';
import { useSearch } from '../../../hooks/useSearch';
import { useViewParams } from '../../../hooks/useViewParams';
import { CoverageGrid } from './CoverageGrid';
import { CoverageSummary } from './CoverageSummary';
import { MonthLegend } from './MonthLegend';
import { MonthPager } from './MonthPager';
import { SilenceNotice } from './SilenceNotice';
import { useMonthsInView } from './useMonthsInView';

const LONGEST_LIST_WITHOUT_SEARCH = 8;

const nameOf = ({ name }) => name;

export function DistributorList({ distributors, thisMonth, onAdd }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [{ until }, setParams] = useViewParams();
  const { query, setQuery, matches } = useSearch(distributors, nameOf);

  const lastMonth = earlier(thisMonth, monthSchema.safeParse(until).data ?? openingMonth(distributors, thisMonth));
  const months = useMonthsInView(lastMonth);
  // One question at a time: the next appears once this one is answered.
  const silent = distributors.find(hasGoneSilent);

  const header = (
    <>
      <Row wrap gap="md">
        <CoverageSummary distributors={distributors} style={styles.summary} />
        <Row wrap>
          <Button small variant="secondary" icon="add" label={t('portal.add.title')} onPress={onAdd} />
          <Button small variant="secondary" label={t('portal.names')} onPress={() => navigation.navigate('Names')} />
        </Row>
      </Row>
      {silent && <SilenceNotice key={silent.id} distributor={silent} />}
      {distributors.length > LONGEST_LIST_WITHOUT_SEARCH && (
        <SearchField label={t('portal.search')} value={query} onChange={setQuery} />
      )}
      <Row wrap gap="xs" justify="space-between">
        <MonthPager months={months} thisMonth={thisMonth} onChange={(month) => setParams({ until: month })} />
        <MonthLegend distributors={distributors} months={months} />
      </Row>
    </>
  );
  return <CoverageGrid distributors={matches} months={months} header={header} />;
}

const styles = StyleSheet.create({
  summary: { flexBasis: 300, flexGrow: 1, flexShrink: 1 },
});
