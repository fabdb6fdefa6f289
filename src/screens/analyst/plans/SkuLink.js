import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { colors, radius, size, space } from '../../../styles/theme';

export const SkuLink = memo(function SkuLink({ sku: { sku, name, unitsPerCase }, measure, dense }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inCases = () => (unitsPerCase ? t('plans.caseOf', { sku, count: unitsPerCase }) : t('plans.inUnits', { sku }));
  const detail = measure === 'cases' ? inCases() : sku;

  return (
    <Touchable
      label={t('plans.openForecast', { name, detail })}
      onPress={() => navigation.navigate('Forecast', { sku })}
      activeColor={colors.accentTint}
      style={styles.link}
    >
      <Text variant={dense ? 'label' : 'row'} lines={dense ? 1 : 2}>
        {name}
      </Text>
      <Text variant="caption" color="onQuiet" lines={1}>
        {detail}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  link: {
    borderRadius: radius.input,
    justifyContent: 'center',
    marginLeft: -space.sm,
    minHeight: size.touch,
    paddingLeft: space.sm,
  },
});
