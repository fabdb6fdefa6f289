import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NO_CHAIN, periodQuery } from '../../../../domain/schemas/analytics';
import { Button } from '../../../components/Button';
import { ChipRow } from '../../../components/ChipRow';
import { Column } from '../../../components/Column';
import { PeriodSelect } from '../../../components/PeriodSelect';
import { Row } from '../../../components/Row';
import { Select } from '../../../components/Select';
import { useLayout } from '../../../hooks/useLayout';
import { size, space } from '../../../styles/theme';
import { UNFILTERED } from './views';
import { placeName, productName } from './wording';

const PARAMS = { distributor: 'distributorId', chain: 'chainId', sku: 'sku' };

function optionsOf(t, { distributors = [], chains = [], skus = [] } = {}) {
  const all = (kind) => ({ value: undefined, label: t(`dashboard.filters.all.${kind}`) });
  const place = (one) => ({ value: one.id, label: placeName(t, one) });
  return {
    distributor: [all('distributor'), ...distributors.map(place)],
    chain: [all('chain'), ...[...chains, { id: NO_CHAIN }].map(place)],
    sku: [all('sku'), ...skus.map((product) => ({ value: product.sku, label: productName(t, product) }))],
  };
}

/** The filters, which stay in sight under the title. `period` is the one shown while the view names none. */
export function FilterBar({ view, period, choices, onChange, children }) {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const options = useMemo(() => optionsOf(t, choices), [t, choices]);
  const { from, to } = periodQuery.safeParse(view).data ?? period ?? {};

  const clear = Object.keys(UNFILTERED).some((param) => view[param]) && (
    <Button
      small
      variant="quiet"
      icon="close"
      iconOnly={isPhone}
      label={t('dashboard.filters.clear')}
      onPress={() => onChange(UNFILTERED)}
    />
  );

  return (
    <Row role="group" aria-label={t('dashboard.filters.label')} align="flex-start" gap="md" style={styles.bar}>
      <Column grow style={styles.chips}>
        <ChipRow>
          {isPhone && clear}
          {Boolean(from) && (
            <PeriodSelect
              {...{ from, to, onChange }}
              firstMonth={choices?.firstMonth}
              latestMonth={choices?.lastMonth}
            />
          )}
          {Object.entries(PARAMS).map(([kind, param]) => (
            <Select
              key={kind}
              chip
              label={t(`dashboard.filters.${kind}`)}
              options={options[kind]}
              value={view[param] || undefined}
              onChange={(value) => onChange({ [param]: value })}
            />
          ))}
          {!isPhone && clear}
        </ChipRow>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: space.md, paddingHorizontal: space.gutter },
  chips: { minHeight: size.touch },
});
