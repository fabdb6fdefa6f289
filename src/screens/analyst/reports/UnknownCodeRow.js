import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/Column';
import { NameWithDetail } from '../../../components/NameWithDetail';
import { Option } from '../../../components/Option';
import { Row } from '../../../components/Row';
import { Segments } from '../../../components/Segments';
import { ruleBelow, space } from '../../../styles/theme';

const ACTIONS = ['match', 'add', 'ignore'];

export function UnknownCodeRow({
  unknown: { code, name, qty, suggestions },
  decision: { action, product },
  onDecide,
  onSearch,
}) {
  const { t } = useTranslation();
  const foundBySearch = product && !suggestions.some(({ id }) => id === product.id);
  const candidates = foundBySearch ? [product, ...suggestions] : suggestions;

  return (
    <Column gap="xs" role="group" aria-label={code} style={styles.row}>
      <Row wrap>
        <Column style={styles.names}>
          <NameWithDetail name={name || code} detail={t('reports.codes.detail', { code, count: qty })} />
        </Column>
        <Segments
          label={t('reports.codes.decision')}
          options={ACTIONS.map((value) => ({ value, label: t(`reports.codes.actions.${value}`) }))}
          value={action}
          onChange={(chosen) => (chosen === 'match' ? onSearch() : onDecide({ action: chosen }))}
          style={styles.actions}
        />
      </Row>
      {candidates.map((candidate) => (
        <Option
          key={candidate.id}
          label={candidate.name}
          detail={t(candidate.id === product?.id ? 'reports.codes.matched' : 'reports.codes.suggested', {
            sku: candidate.sku,
          })}
          value={candidate.id === product?.id}
          onChange={(same) => onDecide(same ? { action: 'match', product: candidate } : { action: null })}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { ...ruleBelow, paddingVertical: space.md },
  names: { flexBasis: 240, flexGrow: 100, flexShrink: 1 },
  actions: { flexBasis: 240, flexGrow: 1 },
});
