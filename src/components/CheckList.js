import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useArrowKeys } from '../hooks/useArrowKeys';
import { colors, ruleAbove, ruleBelow, space, surface } from '../styles/theme';
import { NoMatches } from './NoMatches';
import { Option } from './Option';
import { OptionList } from './OptionList';
import { Row } from './Row';
import { Text } from './Text';

/**
 * Rows of `{value, label, detail}` to tick, of any length, filling a Screen with `scroll={false}`.
 * `ticks` is `{has, toggle, count, all, setAll}`. `total` counts the rows that are not loaded yet too.
 */
export function CheckList({ label, rows, total = rows.length, ticks, renderUnder, onEndReached }) {
  const { t } = useTranslation();
  // Or Tab would pass hundreds of rows on its way to the button under them.
  const targets = rows.map(() => [true]);
  const keysAt = useArrowKeys(targets, { entry: [0, 0] });
  if (rows.length === 0) return <NoMatches />;

  return (
    <View style={styles.card}>
      <Row justify="space-between" style={styles.head}>
        <Option
          label={t('ticks.all', { count: total })}
          value={ticks.all}
          onChange={ticks.setAll}
          style={[styles.option, styles.all]}
        />
        <Text variant="label" color={ticks.count > 0 ? 'accent' : 'secondary'} aria-live="polite">
          {t('ticks.count', { count: ticks.count })}
        </Text>
      </Row>
      <OptionList
        role="group"
        label={label}
        options={rows}
        onEndReached={onEndReached}
        renderOption={(item, index) => (
          <View style={index > 0 && styles.ruled}>
            <Option
              label={item.label}
              detail={item.detail}
              value={ticks.has(item.value)}
              onChange={() => ticks.toggle(item.value)}
              style={styles.option}
              {...keysAt(index, 0)}
            />
            {renderUnder && <View style={styles.under}>{renderUnder(item)}</View>}
          </View>
        )}
      />
    </View>
  );
}

const LABEL_INDENT = 50;

const styles = StyleSheet.create({
  card: { ...surface, flexShrink: 1, marginBottom: space.lg, overflow: 'hidden' },
  head: { ...ruleBelow, paddingRight: space.lg },
  ruled: { ...ruleAbove, borderTopColor: colors.quiet },
  all: { flex: 1, paddingVertical: space.md },
  option: { borderRadius: 0, outlineOffset: -2, paddingHorizontal: space.lg, paddingVertical: space.sm },
  under: { paddingLeft: LABEL_INDENT, paddingRight: space.xs },
});
