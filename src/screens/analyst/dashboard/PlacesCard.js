import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Segments } from '../../../components/Segments';
import { useLayout } from '../../../hooks/useLayout';
import { useViewParams } from '../../../hooks/useViewParams';
import { space } from '../../../styles/theme';
import { FigureCard } from './FigureCard';
import { PlaceRanking } from './PlaceRanking';
import { SkuHeatGrid } from './SkuHeatGrid';
import { tellingGrids } from './views';
import { placeInSentence, productName } from './wording';

function noteOf(t, skus, { columns }) {
  if (skus.length === 1) return t('dashboard.places.noteOne', { ...skus[0], product: productName(t, skus[0]) });
  if (columns.length === 0) return null;
  const widest = columns.reduce((best, column) => (column.percent > best.percent ? column : best));
  return t(`dashboard.places.${columns.length > 1 ? 'note' : 'single'}`, {
    ...widest,
    place: placeInSentence(t, widest),
  });
}

/** Distribution by distributor or chain: a heat grid of many SKUs, or a ranking of places for one. */
export function PlacesCard({ figures, onNarrow }) {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const [{ by }, setView] = useViewParams();
  const { grids, skus } = figures;

  const telling = tellingGrids(figures);
  const kind = telling.includes(by) ? by : (telling[0] ?? 'distributor');
  const breakdown = { figures, kind, onNarrow };

  const kindSwitch = telling.length > 1 && (
    <Segments
      label={t('dashboard.places.by')}
      options={telling.map((value) => ({ value, label: t(`dashboard.filters.${value}`) }))}
      value={kind}
      onChange={(chosen) => setView({ by: chosen === 'chain' ? chosen : undefined })}
      style={!isPhone && styles.besideTitle}
    />
  );

  return (
    <FigureCard
      card={kind}
      figures={figures}
      note={noteOf(t, skus, grids[kind])}
      action={!isPhone && kindSwitch}
      empty={skus.length > 1 && telling.length === 0}
    >
      {isPhone && kindSwitch}
      {skus.length === 1 ? <PlaceRanking {...breakdown} /> : telling.length > 0 && <SkuHeatGrid {...breakdown} />}
    </FigureCard>
  );
}

const styles = StyleSheet.create({
  besideTitle: { marginVertical: space.sm },
});
