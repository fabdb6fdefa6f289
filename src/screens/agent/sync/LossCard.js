import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/Column';
import { NameWithDetail } from '../../../components/NameWithDetail';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { RowCard } from '../../../components/RowCard';
import { Text } from '../../../components/Text';
import { useLayout } from '../../../hooks/useLayout';
import { useFieldOrg, useRecordWrites } from '../../../hooks/useRecords';
import { ruleAbove, space } from '../../../styles/theme';
import { CardActions } from './CardActions';
import { differences } from './differences';
import { useRecordWords } from './useRecordWords';

const SIDES = ['yours', 'kept'];

/** An edit that lost to the server's copy, with what was entered beside what was kept. */
export function LossCard({ loss }) {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const { currency } = useFieldOrg();
  const { get, dismissLoss } = useRecordWrites();
  const { screen, ...words } = useRecordWords(loss);
  const rows = differences(loss, { t, get, currency });
  const state = loss.kept?.state;

  return (
    <RowCard
      {...words}
      tone="warning"
      footer={<CardActions screen={screen} label={t('sync.loss.dismiss')} onPress={() => dismissLoss(loss.id)} />}
    >
      <Notice
        tone="warning"
        title={state ? t('sync.loss.order', { state }) : t('errors.edit_conflict')}
        message={rows.length > 0 && t('sync.loss.advice')}
      />
      {rows.length > 0 && (
        <Column gap="sm">
          <Row aria-hidden>
            {!isPhone && <Column grow />}
            {SIDES.map((side) => (
              <Text key={side} variant="caption" color="secondary" bold style={styles.cell}>
                {t(`sync.loss.${side}`)}
              </Text>
            ))}
          </Row>
          {rows.map((row) => (
            <Row key={row.key} wrap align="flex-start" style={styles.row}>
              <Column style={isPhone ? styles.ownLine : styles.cell}>
                <NameWithDetail name={row.name} detail={row.detail} lines={3} />
              </Column>
              {SIDES.map((side) => (
                <Column key={side} grow role="group" aria-label={t(`sync.loss.${side}`)}>
                  <Text selectable variant="small">
                    {row[side]}
                  </Text>
                </Column>
              ))}
            </Row>
          ))}
        </Column>
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: { ...ruleAbove, paddingTop: space.sm },
  cell: { flex: 1 },
  ownLine: { width: '100%' },
});
