import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { TableHead } from '../../../components/TableHead';
import { TableRow } from '../../../components/TableRow';
import { Text } from '../../../components/Text';
import { useFeedback } from '../../../context/FeedbackContext';
import { useRemoveOwnFigure, useSaveOwnFigure } from '../../../hooks/useForecast';
import { space } from '../../../styles/theme';
import { formatMonth, formatMonthName, formatNumber } from '../../../utils/format';
import { OwnFigureDialog } from './OwnFigureDialog';
import { OwnFigureRow } from './OwnFigureRow';

const LONG_FIGURE = 10_000_000;

const renderQty = (qty, look) => (
  <Text variant={qty < LONG_FIGURE ? 'small' : 'caption'} {...look}>
    {formatNumber(qty)}
  </Text>
);

export function MonthsCard({ sku, months }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const removal = useRemoveOwnFigure();
  const restoration = useSaveOwnFigure();
  const [edited, setEdited] = useState(null);

  function remove({ month, own: { qty, reason } }) {
    const undo = { label: t('actions.undo'), onPress: () => restoration.mutate({ sku, month, qty, reason }) };
    const onSuccess = () =>
      toast(t('forecast.months.removed', { month: formatMonth(month, 'long') }), { action: undo });
    removal.mutate({ sku, month }, { onSuccess });
  }

  const adder = (figure) => (
    <Button
      small
      variant="quiet"
      label={t('actions.add')}
      aria-label={t('forecast.months.add', { month: formatMonth(figure.month, 'long') })}
      onPress={() => setEdited(figure)}
      style={styles.add}
    />
  );
  const figureColumn = (key, render) => ({ key, title: t(`forecast.months.${key}`), numeric: true, render });
  const columns = [
    { key: 'month', title: t('chart.month'), flex: 0.6, render: ({ month }) => formatMonthName(month) },
    figureColumn('computed', ({ computed }) => renderQty(computed)),
    figureColumn('own', (figure) => (figure.own ? renderQty(figure.own.qty) : adder(figure))),
    figureColumn('final', ({ qty }) => renderQty(qty, { bold: true })),
  ];

  return (
    <Card fill title={t('forecast.months.title')} note={t('forecast.months.note')}>
      <View role="table" aria-label={t('forecast.months.title')} style={styles.table}>
        <TableHead columns={columns} />
        {months.map((figure) => (
          <Fragment key={figure.month}>
            <TableRow columns={columns} row={figure} />
            {figure.own && (
              <OwnFigureRow figure={figure} onEdit={() => setEdited(figure)} onRemove={() => remove(figure)} />
            )}
          </Fragment>
        ))}
      </View>
      {edited && <OwnFigureDialog sku={sku} figure={edited} onClose={() => setEdited(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { marginHorizontal: -space.lg },
  // The word lines up with the figures, and its 44-point target does not make the row taller.
  add: { marginRight: -15, marginVertical: -space.sm },
});
