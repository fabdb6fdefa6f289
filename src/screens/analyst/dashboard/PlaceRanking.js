import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { gridCell } from '../../../../domain/distribution';
import { Ranking } from './Ranking';
import { placeView } from './views';
import { lateNote, placeName } from './wording';

/** The distributors or chains of a view that holds one SKU. */
export function PlaceRanking({ figures, kind, onNarrow }) {
  const { t } = useTranslation();
  const { grids, missing } = figures;
  const grid = grids[kind];
  const places = useMemo(
    () =>
      grid.columns
        .map((place, column) => ({
          id: place.id,
          name: placeName(t, place),
          note: lateNote(t, missing, place),
          ...gridCell(grid, 0, column),
        }))
        .filter(({ activeOutlets }) => activeOutlets > 0),
    [t, grid, missing],
  );

  return (
    <Ranking
      label={t(`dashboard.cards.${kind}`)}
      subject={t(`dashboard.filters.${kind}`)}
      rows={places}
      compared={Boolean(figures.headline.distribution.compared)}
      onPressRow={({ id }) => id && onNarrow(placeView(kind, id))}
    />
  );
}
