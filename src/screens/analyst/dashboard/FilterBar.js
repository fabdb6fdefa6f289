import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MEASURES, periodQuery } from '../../../../domain/schemas/analytics';
import { PeriodSelect } from '../../../components/PeriodSelect';
import { Row } from '../../../components/Row';
import { Segments } from '../../../components/Segments';
import { Select } from '../../../components/Select';
import { useLayout } from '../../../hooks/useLayout';
import { pill, space } from '../../../styles/theme';
import { FilterChips } from './FilterChips';

const unlessUnits = (measure) => (measure === 'units' ? undefined : measure);

/**
 * The controls that stay in sight under the title; a phone has room there for period and measure only. `period` is the
 * one shown while the view names none, and its place is held while that is `loading`.
 */
export function FilterBar({ view, period, loading, choices, onChange }) {
  const { t } = useTranslation();
  const { isPhone, isDesktop } = useLayout();
  const { from, to } = periodQuery.safeParse(view).data ?? period ?? {};
  const measure = {
    label: t('measures.label'),
    options: MEASURES.map((value) => ({ value: unlessUnits(value), label: t(`measures.${value}`) })),
    value: unlessUnits(view.measure),
    onChange: (value) => onChange({ measure: value }),
  };

  return (
    <Row role="group" aria-label={t('dashboard.filters.label')} align="flex-start" gap="md" style={styles.bar}>
      <Row grow wrap>
        {from ? (
          <PeriodSelect {...{ from, to, onChange }} firstMonth={choices?.firstMonth} latestMonth={choices?.lastMonth} />
        ) : (
          loading && <Row style={styles.comingPeriod} />
        )}
        {isPhone ? <Select chip {...measure} /> : <FilterChips {...{ view, choices, onChange }} />}
      </Row>
      {!isPhone && (isDesktop ? <Segments {...measure} /> : <Select chip {...measure} />)}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: space.md, paddingHorizontal: space.gutter },
  comingPeriod: { ...pill, width: 174 },
});
