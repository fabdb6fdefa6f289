import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isPlaced } from '../../../../domain/geo';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { RowCard } from '../../../components/RowCard';
import { StopNumber } from '../../../components/StopNumber';
import { Text } from '../../../components/Text';
import { VisitStatusBadge } from '../../../components/VisitStatusBadge';
import { space } from '../../../styles/theme';
import { formatMetres, formatTime, joinFacts } from '../../../utils/format';
import { visitTimes } from '../visit/visitTimes';

function factOf(t, { outlet, visit, status, legM, planned }) {
  if (status === 'skipped') return ['chatbox-outline', visit.skipReason];
  if (status !== 'planned') {
    const times = visit.checkOutAt ? visitTimes(t, visit) : t('today.since', { time: formatTime(visit.checkInAt) });
    return ['time-outline', joinFacts(times, !planned && t('today.unplanned'))];
  }
  if (legM !== null) return ['navigate-outline', formatMetres(legM)];
  return isPlaced(outlet) ? ['flag-outline', t('today.firstStop')] : ['location-outline', t('outlets.noPosition')];
}

export const StopCard = memo(function StopCard({ number, isNext, onOpen, ...stop }) {
  const { t } = useTranslation();
  const { outlet, status } = stop;
  const [icon, fact] = factOf(t, stop);

  return (
    <RowCard
      leading={<StopNumber number={number} status={status} />}
      title={outlet.name}
      detail={outlet.address}
      onPress={() => onOpen(outlet.id)}
    >
      <Row style={styles.facts}>
        <Row grow gap="xs">
          <Icon name={icon} size={14} />
          <Text variant="small" color="onQuiet" lines={2}>
            {fact}
          </Text>
        </Row>
        {status === 'planned' && !outlet.active && <Badge tone="warning" label={t('outlets.archived')} />}
        {isNext ? <Badge tone="accent" label={t('today.next')} /> : <VisitStatusBadge status={status} />}
      </Row>
    </RowCard>
  );
});

const styles = StyleSheet.create({
  facts: { marginLeft: 44, marginTop: -space.sm },
});
