import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { NameWithDetail } from '../../components/NameWithDetail';
import { Pager } from '../../components/Pager';
import { Text } from '../../components/Text';
import { useMe } from '../../hooks/useAccount';
import { usePages } from '../../hooks/usePages';
import { ruleAbove, space } from '../../styles/theme';
import { formatMoney, formatNumber, NO_VALUE } from '../../utils/format';

const PAGE_SIZE = 5;

/** The first `entries` of the `total` that an import would have 'added' or 'changed', each with its values. */
export function EntryList({ part, entries, total, fields }) {
  const { t } = useTranslation();
  const currency = useMe().data?.org.currency;
  const { page, pager } = usePages(entries, PAGE_SIZE);

  function textOf(field, value) {
    const { type } = fields[field];
    if ((value ?? '') === '') return NO_VALUE;
    if (type === 'status') return t(`importing.statuses.${value}`);
    if (type === 'amount') return currency ? formatMoney(value, currency) : NO_VALUE;
    return typeof value === 'number' ? formatNumber(value, 6) : value;
  }

  const showChange = ({ field, from, to }) => (
    <Text key={field} variant="small" color="secondary">
      {`${t(`importing.fields.${field}`)}: `}
      {part === 'changed' && `${textOf(field, from)} → `}
      <Text variant="small">{textOf(field, to)}</Text>
    </Text>
  );

  return (
    <Card
      title={t(`importing.lists.${part}`)}
      note={total > entries.length && t('importing.lists.first', { count: entries.length, total })}
    >
      {page.map(({ row, title, detail, changes }) => (
        <Column key={row} gap="xs" style={styles.entry}>
          <NameWithDetail name={title} detail={detail} />
          <View style={styles.changes}>
            {changes.filter(({ to }) => part === 'changed' || (to !== title && to !== detail)).map(showChange)}
          </View>
        </Column>
      ))}
      <Pager {...pager} />
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { ...ruleAbove, paddingTop: space.md },
  changes: { columnGap: space.lg, flexDirection: 'row', flexWrap: 'wrap' },
});
