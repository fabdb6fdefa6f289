import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { IconDisc } from '../../../components/IconDisc';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useFeedback } from '../../../context/FeedbackContext';
import { useLayout } from '../../../hooks/useLayout';
import { useSyncStatus } from '../../../hooks/useRecords';
import { ruleAbove, space } from '../../../styles/theme';
import { formatInstant, formatNumber } from '../../../utils/format';
import { outageOf } from '../../../utils/outage';
import { Figures } from './Figures';

const LOOKS = {
  synced: { name: 'cloud-done-outline', tone: 'success' },
  sending: { name: 'cloud-upload-outline', tone: 'accent' },
  offline: { name: 'cloud-offline-outline', tone: 'neutral' },
  noServer: { name: 'cloud-offline-outline', tone: 'warning' },
  failed: { name: 'warning-outline', tone: 'warning' },
  lost: { name: 'git-compare-outline', tone: 'warning' },
  refused: { name: 'alert-circle-outline', tone: 'danger' },
};

function standingOf({ outage, failure, errors, pending }, hasLosses) {
  if (outage) return outage;
  if (errors > 0) return 'refused';
  if (failure) return 'failed';
  if (pending > 0) return 'sending';
  return hasLosses ? 'lost' : 'synced';
}

export function StatusCard({ hasLosses }) {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const { toast } = useFeedback();
  const status = useSyncStatus();
  const standing = standingOf(status, hasLosses);
  const figures = {
    pending: formatNumber(status.pending),
    lastSync: status.lastSyncAt ? formatInstant(status.lastSyncAt) : t('sync.never'),
  };

  async function syncNow() {
    const error = await status.syncNow();
    // An outage that goes on changes nothing on the card, so the press would seem to have been missed.
    if (status.outage && outageOf({ connected: true, error })) toast(t('sync.stillOut'), { tone: 'danger' });
  }

  return (
    <Card>
      <Row gap="lg" role="status">
        <IconDisc {...LOOKS[standing]} size={56} />
        <Column grow>
          <Text variant="section" heading={2}>
            {t(`sync.standing.${standing}.title`)}
          </Text>
          <Text variant="small" color="secondary">
            {t(`sync.standing.${standing}.message`)}
          </Text>
        </Column>
      </Row>
      {standing === 'failed' && <ErrorNotice error={status.failure} />}
      <Row wrap gap="lg" justify="space-between" style={styles.foot}>
        <Figures figures={figures} />
        <Button
          icon="sync"
          label={t('sync.now')}
          busy={status.syncing}
          onPress={syncNow}
          style={isPhone && styles.wide}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  foot: { ...ruleAbove, marginTop: space.xs, paddingTop: space.lg },
  wide: { width: '100%' },
});
