import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/Column';
import { Icon } from '../../../components/Icon';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { colors, radius, space } from '../../../styles/theme';
import { SkuList } from './SkuList';

/** Names the SKU in view, and opens the list where there is no room for it beside the forecast. */
export function SkuPicker({ list, sku, name, memory, onChoose }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);

  function close() {
    setOpen(false);
    memory.keep({ query: '' });
  }

  function choose(chosen) {
    close();
    onChoose(chosen);
  }

  if (!list) return <Column style={styles.picker} />;
  return (
    <>
      <Touchable
        label={t('forecast.list.change', { name, sku })}
        activeColor={colors.hairline}
        onPress={() => setOpen(true)}
        style={styles.picker}
      >
        <Icon name="search-outline" size={18} color="onQuiet" />
        <Column grow>
          <Text variant="row" lines={2}>
            {name}
          </Text>
          <Text variant="caption" color="onQuiet" lines={1}>
            {t('forecast.sku', { sku })}
          </Text>
        </Column>
        <Icon name="chevron-down" size={18} color="onQuiet" />
      </Touchable>
      {open && (
        <Sheet title={t('forecast.list.title')} scroll={false} onClose={close}>
          <SkuList list={list} chosen={sku} memory={memory} onChoose={choose} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: {
    alignItems: 'center',
    backgroundColor: colors.quiet,
    borderRadius: radius.card,
    flexDirection: 'row',
    gap: space.md,
    marginBottom: space.md,
    marginHorizontal: space.gutter,
    minHeight: 54,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
