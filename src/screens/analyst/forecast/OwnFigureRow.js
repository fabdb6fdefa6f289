import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column } from '../../../components/Column';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { colors, space } from '../../../styles/theme';
import { formatInstant, formatMonth } from '../../../utils/format';

/** Why a month has an analyst's own figure, who set it and when. */
export function OwnFigureRow({ figure: { month, own }, onEdit, onRemove }) {
  const { t } = useTranslation();
  const named = { month: formatMonth(month, 'long') };
  return (
    <View role="row" style={styles.row}>
      <Row role="cell" gap="xs">
        <Column grow>
          <Text variant="small">{own.reason}</Text>
          <Text variant="caption" color="onQuiet">
            {t('forecast.months.signed', { by: own.by, at: formatInstant(own.at) })}
          </Text>
        </Column>
        <IconButton icon="create-outline" label={t('forecast.months.edit', named)} onPress={onEdit} />
        <IconButton icon="trash-outline" label={t('forecast.months.remove', named)} onPress={onRemove} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { backgroundColor: colors.page, padding: space.sm, paddingLeft: space.lg },
});
