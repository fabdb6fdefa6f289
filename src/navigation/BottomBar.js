import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, ruleAbove, size, space } from '../styles/theme';
import { TabItem } from './TabItem';

export function BottomBar({ tabs, ...choice }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" aria-label={t('tabs.label')} style={styles.tabs}>
        {tabs.map((tab) => (
          <TabItem key={tab.name} tab={tab} {...choice} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...ruleAbove, alignItems: 'center', backgroundColor: colors.card },
  tabs: { flexDirection: 'row', maxWidth: size.form, padding: space.xs, width: '100%' },
});
