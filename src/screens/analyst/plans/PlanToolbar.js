import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Row';
import { SearchField } from '../../../components/SearchField';
import { Segments } from '../../../components/Segments';
import { useLayout } from '../../../hooks/useLayout';
import { FillDialog } from './FillDialog';
import { MonthPager } from './MonthPager';

export function PlanToolbar({ skus, search, view, editor }) {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const [filling, setFilling] = useState(false);
  const measures = ['units', 'cases'].map((value) => ({ value, label: t(`measures.${value}`) }));

  const shortOnly = (
    <Chip label={t('plans.shortOnly')} chosen={view.shortOnly} onPress={() => view.showShortOnly(!view.shortOnly)} />
  );

  return (
    <Row wrap justify="space-between">
      <MonthPager view={view} />
      {!isPhone && shortOnly}
      <Row style={styles.searchLine}>
        <SearchField label={t('plans.search')} {...search} style={styles.grow} />
        <Segments label={t('measures.label')} options={measures} value={view.measure} onChange={view.showMeasure} />
      </Row>
      <Row style={isPhone && styles.wide}>
        {isPhone && shortOnly}
        <Button
          small
          icon="color-wand-outline"
          label={t('plans.fill.open')}
          disabled={view.page.isPast || skus.length === 0}
          onPress={() => setFilling(true)}
          style={isPhone && styles.grow}
        />
      </Row>
      {filling && <FillDialog skus={skus} page={view.page} editor={editor} onClose={() => setFilling(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  searchLine: { flexBasis: 400, flexGrow: 1, flexShrink: 1 },
  grow: { flex: 1 },
  wide: { width: '100%' },
});
