import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { monthOf } from '../../../../domain/calendar';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { NameWithDetail } from '../../../components/NameWithDetail';
import { Row } from '../../../components/Row';
import { Segments } from '../../../components/Segments';
import { Text } from '../../../components/Text';
import { space } from '../../../styles/theme';
import { formatDay, formatMoney, formatMonth, formatPercent } from '../../../utils/format';

export function Scorecard({ scores, currency }) {
  const { t } = useTranslation();
  const [span, setSpan] = useState('week');
  const { from, planned, done, visits, visitsWithOrder, orderValue } = scores[span];
  const figures = {
    visits: t('team.partOf', { part: done, whole: planned }),
    withOrder: formatPercent(visits > 0 ? (100 * visitsWithOrder) / visits : null, 0),
    value: formatMoney(orderValue, currency),
  };
  const options = Object.keys(scores).map((value) => ({ value, label: t(`team.score.${value}`) }));

  return (
    <Card role="region" aria-label={t('team.score.title')} style={styles.card}>
      <Row justify="space-between">
        <NameWithDetail
          name={t('team.score.title')}
          detail={span === 'week' ? t('team.weekOf', { day: formatDay(from) }) : formatMonth(monthOf(from), 'long')}
        />
        <Segments label={t('team.score.span')} options={options} value={span} onChange={setSpan} />
      </Row>
      <Row wrap gap="md">
        {Object.entries(figures).map(([name, value]) => (
          <Column key={name} style={styles.figure}>
            <Text variant="caption" color="secondary">
              {t(`team.score.${name}`)}
            </Text>
            <Text variant="section">{value}</Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, paddingVertical: space.md },
  figure: { flexGrow: 1 },
});
