import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { NO_CHAIN } from '../../../../domain/schemas/analytics';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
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

  const chip = (kind) => (
    <Select
      chip
      label={t(`dashboard.filters.${kind}`)}
      text={!isDesktop && !view[PARAMS[kind]] ? t(`dashboard.filters.${kind}`) : undefined}
      options={options[kind]}
      value={view[PARAMS[kind]] || undefined}
      onChange={(value) => onChange({ [PARAMS[kind]]: value })}
    />
  );

  // A phone's row scrolls, and its end may be out of sight. Where the row wraps, the cross never has a line to itself.
  return (
    <>
      {isPhone && clear}
      {chip('distributor')}
      {chip('chain')}
      <Row>
        {chip('sku')}
        {!isPhone && clear}
      </Row>
    </>
  );
}
