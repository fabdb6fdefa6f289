import { useTranslation } from 'react-i18next';
import { Chip } from '../Chip';

/** A chip for each state in `counts`. Pressing the chosen one clears it. */
export function PurchaseStateChips({ counts, value, onChange }) {
  const { t } = useTranslation();
  return Object.entries(counts).map(([state, count]) => (
    <Chip
      key={state}
      label={t(`supply.orders.filters.${state}`, { count })}
      chosen={value === state}
      onPress={() => onChange(value === state ? undefined : state)}
    />
  ));
}
