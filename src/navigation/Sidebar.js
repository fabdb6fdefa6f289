import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../components/Column';
import { Icon } from '../components/Icon';
import { Mark } from '../components/Mark';
import { NameWithDetail } from '../components/NameWithDetail';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useSession } from '../context/SessionContext';
import { useMe } from '../hooks/useAccount';
import { colors, radius, size, space } from '../styles/theme';
import { TabItem } from './TabItem';

export function Sidebar({ tabs, ...choice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { data: me } = useMe();
  const { role } = useSession();

  return (
    <View
      role="navigation"
      style={[styles.sidebar, { paddingTop: insets.top, paddingBottom: insets.bottom + space.md }]}
    >
      <Row gap="md" style={styles.brand}>
        <Mark size={32} />
        <Text variant="section">{t('appName')}</Text>
      </Row>
      <Column grow gap="xs" role="tablist" aria-label={t('tabs.label')} aria-orientation="vertical">
        {tabs.map((tab) => (
          <TabItem key={tab.name} tab={tab} inSidebar {...choice} />
        ))}
      </Column>
      <Touchable onPress={() => navigation.navigate('Account')} activeColor={colors.page} style={styles.organisation}>
        <NameWithDetail name={me?.org.name ?? t('account.title')} detail={t(`roles.${role}`)} />
        <Icon name="chevron-expand-outline" size={16} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: {
    backgroundColor: colors.card,
    borderRightColor: colors.hairline,
    borderRightWidth: 1,
    gap: space.sm,
    paddingHorizontal: space.md,
    width: size.sidebar,
  },
  brand: { height: 68, paddingHorizontal: space.sm },
  organisation: {
    alignItems: 'center',
    borderColor: colors.hairline,
    borderRadius: radius.card,
    borderWidth: 1,
    flexDirection: 'row',
    gap: space.sm,
    justifyContent: 'space-between',
    padding: space.md,
  },
});
