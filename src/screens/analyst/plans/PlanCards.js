import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { CardList } from '../../../components/CardList';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { MonthLines } from './MonthLines';
import { PlanCard } from './PlanCard';
import { totalCells } from './skuCells';

const keyOf = ({ sku }) => sku;

export function PlanCards({ skus, totals, sheet, header, empty }) {
  const { t } = useTranslation();
  const { focus, view } = sheet;
  const { page, stockColumn } = view;

  useEffect(() => {
    focus.setLayout({ rows: skus.map(keyOf), columns: [...page.months, stockColumn].filter(Boolean), inCards: true });
  }, [focus, skus, page, stockColumn]);

  const summary = skus.length > 1 && (
    <Card>
      <Row justify="space-between">
        <Text variant="row">{t('plans.total', { count: totals.summedCount })}</Text>
        {totals.shortCount > 0 && <Badge tone="danger" label={t('plans.shortCount', { count: totals.shortCount })} />}
      </Row>
      <MonthLines page={page} months={totalCells(totals, page)} />
    </Card>
  );

  return (
    <CardList
      rows={skus}
      keyOf={keyOf}
      renderCard={(sku) => <PlanCard sku={sku} sheet={sheet} />}
      initialNumToRender={3}
      maxToRenderPerBatch={3}
      empty={empty}
      header={
        <>
          {header}
          {summary}
        </>
      }
    />
  );
}
