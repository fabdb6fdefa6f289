import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { lineAmount } from '../../../../domain/procurement';
import { Column } from '../../../components/Column';
import { Figure } from '../../../components/Figure';
import { IconButton } from '../../../components/IconButton';
import { NameWithDetail } from '../../../components/NameWithDetail';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { casesText } from '../../../components/Units';
import { useLayout } from '../../../hooks/useLayout';
import { ruleAbove, space } from '../../../styles/theme';
import { formatMoney } from '../../../utils/format';
import { QtyCell } from './QtyCell';
import { Working } from './Working';

/** Takes an entry's parts one by one, so that a keystroke redraws one line. */
export const EditorLine = memo(function EditorLine({ changes, currency, focus, ...entry }) {
  const { t } = useTranslation();
  const { isPhone, isDesktop } = useLayout();
  const { productId, product, value: qty = 0 } = entry;
  const { sku, name, price, unitsPerCase } = product;
  const cases = casesText(t, qty, unitsPerCase);
  const each =
    price === null
      ? t('procurement.editor.noPrice')
      : t('procurement.editor.each', { price: formatMoney(price, currency) });
  // A draft may hold a product that has been archived since, of which no stock is shown.
  const working = product.onOrder !== undefined && <Working product={product} />;

  return (
    <View role="listitem" style={[styles.line, !isPhone && styles.across]}>
      <View style={[styles.words, !isPhone && styles.grow, isDesktop && styles.across]}>
        <Column grow={isDesktop && 3}>
          <NameWithDetail
            name={name}
            lines={4}
            detail={unitsPerCase > 1 ? t('procurement.editor.caseOf', { sku, count: unitsPerCase }) : sku}
          />
        </Column>
        <Column grow={isDesktop && 4}>{working}</Column>
      </View>
      <Row style={[styles.figures, !isPhone && styles.figuresBeside]}>
        <Row grow wrap>
          <QtyCell label={t('procurement.editor.qty', { sku })} entry={entry} focus={focus} onType={changes.type} />
          <Text variant="caption" color="secondary" style={styles.cases}>
            {cases}
          </Text>
          <Column style={styles.amount}>
            <Figure variant="label" value={formatMoney(lineAmount({ qty, price }), currency)} note={each} />
          </Column>
        </Row>
        <IconButton
          icon="close"
          label={t('procurement.editor.drop', { sku })}
          onPress={() => changes.drop(productId)}
        />
      </Row>
    </View>
  );
});

const styles = StyleSheet.create({
  line: { ...ruleAbove, gap: space.sm, paddingTop: space.md },
  across: { alignItems: 'center', flexDirection: 'row', gap: space.lg },
  words: { gap: space.xs },
  grow: { flex: 1 },
  cases: { flexBasis: 48, flexGrow: 1 },
  amount: { marginLeft: 'auto' },
  figures: { marginRight: -space.sm },
  figuresBeside: { width: 360 },
});
