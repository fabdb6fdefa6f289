import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { gridCell } from '../../../../domain/distribution';
import { HeatGrid } from '../../../components/charts/HeatGrid';
import { Pager } from '../../../components/Pager';
import { usePages } from '../../../hooks/usePages';
import { formatPercent } from '../../../utils/format';
import { placeView } from './views';
import { formatWholePercent, lateNote, placeInSentence, placeName, productName } from './wording';

const PAGE_SIZE = 8;

export const SkuHeatGrid = memo(function SkuHeatGrid({ figures, kind, onNarrow }) {
  const { t } = useTranslation();
  const { page, pager } = usePages(figures.skus, PAGE_SIZE);
  const grid = figures.grids[kind];
  const opening = ({ id }, view) => (id ? () => onNarrow({ ...view, ...placeView(kind, id) }) : undefined);

  function cellOf(product, row, place, column) {
    const cell = gridCell(grid, row, column);
    if (cell.percent === null) return null;
    const words = {
      product: productName(t, product),
      place: placeInSentence(t, place),
      percent: formatPercent(cell.percent),
    };
    return {
      value: cell.percent,
      description: t('dashboard.places.cell', { ...cell, ...words }),
      onPress: opening(place, { sku: product.sku }),
    };
  }

  return (
    <>
      <HeatGrid
        label={t(`dashboard.cards.${kind}`)}
        hint={t('dashboard.places.hint')}
        format={formatWholePercent}
        columns={grid.columns.map((place) => ({
          key: String(place.id),
          title: placeName(t, place),
          detail: lateNote(t, figures.missing, place) ?? t('dashboard.outlets', { count: place.activeOutlets }),
          onPress: opening(place),
        }))}
        rows={page.map((product, index) => ({
          key: product.sku,
          title: product.name,
          detail: product.sku,
          onPress: () => onNarrow({ sku: product.sku }),
          cells: grid.columns.map((place, column) => cellOf(product, pager.start + index, place, column)),
        }))}
      />
      <Pager {...pager} />
    </>
  );
});
