import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';

export const ProductFilters = memo(function ProductFilters({ filter, hasUsual, stockIsKnown, onChange }) {
  const { t } = useTranslation();
  const filters = ['all', hasUsual && 'usual', 'ordered', stockIsKnown && 'stocked'].filter(Boolean);
  return (
    <ChipRow>
      {filters.map((one) => (
        <Chip
          key={one}
          label={t(`orders.builder.filters.${one}`)}
          chosen={one === filter}
          onPress={() => onChange(one)}
        />
      ))}
    </ChipRow>
  );
});
