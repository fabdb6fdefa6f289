import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, ruleBelow, size, space } from '../styles/theme';
import { AccountButton } from './AccountButton';
import { Column } from './Column';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

const NO_BREAK_SPACE = '\u00A0';

/** With `awaitsSubtitle`, its line is kept free so that the title stays put when it arrives. */
export function Header({ title, subtitle, awaitsSubtitle, back, actions, tabs }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.inner}>
        <Row style={[styles.bar, back && styles.barWithBack]}>
          {back && <IconButton icon="arrow-back" label={t('actions.back')} onPress={navigation.goBack} />}
          <Column grow>
            <Text variant={back ? 'section' : 'title'} heading={1} lines={1}>
              {title}
            </Text>
            {Boolean(subtitle || awaitsSubtitle) && (
              <Text variant="caption" color="secondary" lines={1}>
                {subtitle || NO_BREAK_SPACE}
              </Text>
            )}
          </Column>
          {actions}
          {!back && <AccountButton />}
        </Row>
        {tabs}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...ruleBelow, backgroundColor: colors.card },
  inner: { alignSelf: 'center', maxWidth: size.page, width: '100%' },
  bar: { minHeight: 68, paddingHorizontal: space.gutter, paddingVertical: space.sm },
  barWithBack: { paddingLeft: space.sm },
});
