import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { hasGoneSilent, openingMonth } from '../../../../domain/arrears';
import { earlier } from '../../../../domain/calendar';
import { month as monthSchema } from '../../../../domain/schemas/common';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import { Row } from '../../../components/Row';
import { RowCard } from '../../../components/RowCard';
import { SearchField } from '../../../components/SearchField';
import { useLayout } from '../../../hooks/useLayout';
import { useSearch } from '../../../hooks/useSearch';
import { useViewParams } from '../../../hooks/useViewParams';
import { CoverageGrid } from './CoverageGrid';
import { CoverageSummary } from './CoverageSummary';
import { LinkHint } from './LinkHint';
import { MonthLegend } from './MonthLegend';
import { MonthPager } from './MonthPager';
import { SilenceNotice } from './SilenceNotice';
import { useMonthsInView } from './useMonthsInView';

const nameOf = ({ name }) => name;

export function DistributorList({ distributors, thisMonth, linking, onAdd }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPhone } = useLayout();
  const [{ until }, setParams] = useViewParams();
  const { query, setQuery, matches, needsBox } = useSearch(distributors, nameOf);

  const lastMonth = earlier(thisMonth, monthSchema.safeParse(until).data ?? openingMonth(distributors, thisMonth));
  const months = useMonthsInView(lastMonth);
  // One question at a time: the next appears once this one is answered.
  const silent = distributors.find(hasGoneSilent);

  const openNames = () => navigation.navigate('Names');
  const linkHint = <LinkHint linking={linking} />;
  const afterCards = (
    <Column gap="md">
      <RowCard
        icon="git-merge-outline"
        title={t('portal.names')}
        detail={t('portal.namesDetail')}
        onPress={openNames}
      />
      {linkHint}
    </Column>
  );
  const header = (
    <>
      <Row>
        <Column grow>
          <CoverageSummary distributors={distributors} />
          {!isPhone && linkHint}
        </Column>
        {!isPhone && <Button small variant="secondary" label={t('portal.names')} onPress={openNames} />}
        <Button small variant="secondary" icon="add" iconOnly={isPhone} label={t('portal.add.title')} onPress={onAdd} />
      </Row>
      {silent && <SilenceNotice key={silent.id} distributor={silent} />}
      {needsBox() && <SearchField label={t('portal.search')} value={query} onChange={setQuery} />}
      <Row wrap gap="xs" justify="space-between">
        <MonthPager months={months} thisMonth={thisMonth} onChange={(month) => setParams({ until: month })} />
        <MonthLegend distributors={distributors} months={months} />
      </Row>
    </>
  );
  return <CoverageGrid distributors={matches} months={months} header={header} afterCards={afterCards} />;
}
