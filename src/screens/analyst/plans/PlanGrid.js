import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GridRows } from '../../../components/GridRows';
import { useLayout } from '../../../hooks/useLayout';
import { size, space, surface } from '../../../styles/theme';
import { GridHead } from './GridHead';
import { GridRow } from './GridRow';

const ROW_HEIGHT = size.touch + 1;
const WIDTH_FOR_ONE_LINE = 1000;

function useShape({ isPast }) {
  const { width, fontScale } = useWindowDimensions();
  const stacked = width - (useLayout().isDesktop ? size.sidebar : 0) < WIDTH_FOR_ONE_LINE;
  const rowHeight = Math.round((ROW_HEIGHT + (stacked ? size.touch : 0)) * Math.max(1, fontScale));
  return useMemo(
    () => ({ stacked, rowHeight, hasStart: !isPast, endTitle: isPast ? 'planLessSold' : 'closing' }),
    [stacked, rowHeight, isPast],
  );
}

export function PlanGrid({ skus, totals, sheet }) {
  const { t } = useTranslation();
  const { view, focus } = sheet;
  const shape = useShape(view.page);
  const rows = useRef(null);

  useEffect(() => {
    const reveal = (index) => rows.current.reveal(index);
    focus.setLayout({ rows: skus.map(({ sku }) => sku), columns: view.columns, reveal });
  }, [focus, skus, view.columns]);

  return (
    <View style={styles.card}>
      <GridRows
        ref={rows}
        label={t('plans.grid')}
        head={<GridHead page={view.page} totals={totals} shape={shape} />}
        rows={skus}
        rowHeight={shape.rowHeight}
        renderRow={(sku) => <GridRow key={sku.sku} sku={sku} sheet={sheet} shape={shape} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...surface, flexShrink: 1, marginBottom: space.lg, overflow: 'hidden' },
});
