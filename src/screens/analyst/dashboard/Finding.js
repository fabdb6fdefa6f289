import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SHORTAGE_DAYS } from '../../../../domain/insights/stock';
import { Column } from '../../../components/Column';
import { Icon } from '../../../components/Icon';
import { IconDisc } from '../../../components/IconDisc';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { colors, radius, space } from '../../../styles/theme';
import { formatDay, formatPercent, formatSigned } from '../../../utils/format';
import { UnbrokenSku } from './UnbrokenSku';
import { useVolume } from './useVolume';
import { placeView } from './views';
import { placeInSentence, productName } from './wording';

const LOOKS = {
  loss: { name: 'trending-down', tone: 'danger' },
  gain: { name: 'trending-up', tone: 'success' },
  gap: { name: 'locate-outline', tone: 'accent' },
  stock: { name: 'cube-outline', tone: 'warning' },
};

function sentenceOf(t, finding) {
  const { kind, place, outlets, days, usualPercent } = finding;
  const subject = { product: productName(t, finding), outlets, reach: formatPercent(finding.percent) };
  if (!place) return t(`dashboard.findings.${kind}`, subject);
  return t(`dashboard.findings.${kind}At`, {
    ...subject,
    count: days,
    place: placeInSentence(t, place),
    moved: formatSigned(place.gained - place.lost),
    percent: formatPercent(place.percent),
    usual: formatPercent(usualPercent),
  });
}

/** One sentence of "What changed", which opens the view that shows it. */
export function Finding({ finding, measure, onNarrow }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { inBriefWords } = useVolume(measure);
  const { kind, sku, name, place, outlets, day } = finding;
  const sentence = sentenceOf(t, finding);
  const product = productName(t, finding);
  const productAt = sentence.indexOf(product);

  function open() {
    if (kind === 'stock') navigation.navigate('Portal', { tab: 'stock', distributorId: place.id, cover: 'low' });
    else onNarrow({ sku, ...(place && placeView(place.kind, place.id)) });
  }

  return (
    <Touchable onPress={open} activeColor={colors.page} style={styles.finding}>
      <IconDisc {...LOOKS[kind]} size={32} />
      <Column grow>
        <Text variant="small">
          {sentence.slice(0, productAt)}
          <Text variant="label">{name}</Text>
          <UnbrokenSku>{product.slice(name.length)}</UnbrokenSku>
          {sentence.slice(productAt + product.length)}
        </Text>
        <Text variant="caption" color="secondary">
          {t(`dashboard.findings.stake.${kind}`, {
            outlets,
            amount: inBriefWords(finding),
            day: day && formatDay(day),
            days: SHORTAGE_DAYS,
          })}
        </Text>
      </Column>
      <Icon name="chevron-forward" size={16} color="outline" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  finding: { alignItems: 'center', borderRadius: radius.input, flexDirection: 'row', gap: space.md, padding: space.sm },
});
