import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { NO_CHAIN } from '../../../../domain/schemas/analytics';
import { Button } from '../../../components/Button';
import { Select } from '../../../components/Select';
import { useLayout } from '../../../hooks/useLayout';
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

/** The distributor, chain and SKU filters, for a row of chips. */
export function FilterChips({ view, choices, onChange }) {
  const { t } = useTranslation();
  const { isPhone, isDesktop } = useLayout();
  const options = useMemo(() => optionsOf(t, choices), [t, choices]);
  const clear = Object.values(PARAMS).some((param) => view[param]) && (
    <Button
      small
      variant="quiet"
      icon="close"
      iconOnly={!isDesktop}
      label={t('dashboard.filters.clear')}
      onPress={() => onChange(UNFILTERED)}
    />
  );

  // A phone's row scrolls, and its end may be out of sight.
  return (
    <>
      {isPhone && clear}
      {Object.entries(PARAMS).map(([kind, param]) => (
        <Select
          key={kind}
          chip
          label={t(`dashboard.filters.${kind}`)}
          text={!isDesktop && !view[param] ? t(`dashboard.filters.${kind}`) : undefined}
          options={options[kind]}
          value={view[param] || undefined}
          onChange={(value) => onChange({ [param]: value })}
        />
      ))}
      {!isPhone && clear}
    </>
  );
}
