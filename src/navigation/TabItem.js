import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { colors, radius, size, space } from '../styles/theme';

export function TabItem({ tab: { name, icon, Count }, current, inSidebar, onOpen }) {
  const { t } = useTranslation();
  const active = name === current;
  const color = active ? 'accent' : 'onQuiet';

  return (
    <Touchable
      role="tab"
      aria-selected={active}
      label={t(`tabs.${name}`)}
      onPress={() => onOpen(name)}
      activeColor={active ? colors.accentTint : colors.quiet}
      style={[styles.item, inSidebar ? styles.inSidebar : styles.inBar, inSidebar && active && styles.active]}
    >
      <Icon name={active ? icon : `${icon}-outline`} size={inSidebar ? 20 : 24} color={color} />
      <Text variant={inSidebar ? 'body' : 'caption'} color={color} bold={active} lines={1} maxFontSizeMultiplier={1.3}>
        {t(`tabs.${name}`)}
      </Text>
      {Count && <Count style={inSidebar ? styles.countInSidebar : styles.countInBar} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'center', borderRadius: radius.card, minHeight: size.touch },
  inSidebar: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.md },
  inBar: { flex: 1, gap: 2, paddingVertical: 6 },
  countInSidebar: { marginLeft: 'auto' },
  countInBar: { left: '50%', marginLeft: 6, position: 'absolute', top: 2 },
  active: { backgroundColor: colors.accentTint },
});
