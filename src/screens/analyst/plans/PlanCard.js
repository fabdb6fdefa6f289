import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { Row } from '../../../components/Row';
import { ruleAbove, space } from '../../../styles/theme';
import { formatMonthName } from '../../../utils/format';
import { FigureTitle } from './FigureTitle';
import { MonthLines } from './MonthLines';
import { skuCells } from './skuCells';
import { SkuLink } from './SkuLink';
import { useSkuFigures } from './useSkuFigures';

export const PlanCard = memo(function PlanCard({ sku, sheet }) {
  const { t } = useTranslation();
  const { page, measure } = sheet.view;
  const line = useSkuFigures(sku, sheet.view, sheet.editor);
  const { start, months, end } = skuCells(line, sheet);
  const { isShort, firstShortMonth } = line;
  const shortage = firstShortMonth ? t('plans.shortIn', { month: formatMonthName(firstShortMonth) }) : t('plans.short');

  return (
    <Card style={styles.card}>
      <Row>
        <Column grow>
          <SkuLink sku={sku} measure={measure} />
        </Column>
        {(isShort || firstShortMonth) && <Badge label={shortage} tone={isShort ? 'danger' : 'neutral'} />}
      </Row>
      <MonthLines page={page} months={months} />
      <Row gap="md" style={styles.stock}>
        {start && (
          <>
            <Column grow={1.5} style={styles.stockTitle}>
              <FigureTitle name="stock" align="left" />
            </Column>
            <Column grow={1.3}>{start}</Column>
          </>
        )}
        <Column grow>
          <FigureTitle name={page.isPast ? 'planLessSold' : 'closingShort'} />
          {end}
        </Column>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.md },
  stock: { ...ruleAbove, marginTop: space.xs, paddingTop: space.md },
  stockTitle: { marginRight: space.md },
});
