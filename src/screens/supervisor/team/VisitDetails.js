import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MINUTE_MS } from '../../../../domain/calendar';
import { OFFSITE_LIMIT_M } from '../../../../domain/visits';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import { Icon } from '../../../components/Icon';
import { OrderStateBadge } from '../../../components/OrderStateBadge';
import { PhotoViewer } from '../../../components/PhotoViewer';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { colors, radius, ruleAbove, size, space } from '../../../styles/theme';
import { formatMetres, formatMoney, formatNumber, formatTime } from '../../../utils/format';
import { VisitFact } from './VisitFact';
import { captioned } from './wording';

function timesText(t, { checkInAt, checkOutAt }) {
  const from = formatTime(checkInAt);
  if (!checkOutAt) return t('team.visit.since', { from });
  const minutes = Math.round((Date.parse(checkOutAt) - Date.parse(checkInAt)) / MINUTE_MS);
  return t('team.visit.times', { from, to: formatTime(checkOutAt), minutes });
}

export function VisitDetails({ visit, currency }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openPath, setOpenPath] = useState(null);
  const { checkInAt, noGps, offsiteReason, skipReason, notes, orders } = visit;
  const photos = visit.photos.map((photo) => captioned(t, photo));
  const openIndex = photos.findIndex(({ path }) => path === openPath);
  const offsite =
    visit.distanceM > OFFSITE_LIMIT_M && t('team.visit.offsite', { distance: formatMetres(visit.distanceM) });
  const warning = noGps ? t('team.visit.noGps') : offsite;

  return (
    <Column gap="sm" style={styles.visit}>
      {Boolean(checkInAt) && <VisitFact icon="time-outline" text={timesText(t, visit)} />}
      {Boolean(warning) && <VisitFact icon="warning-outline" color="warning" title={warning} text={offsiteReason} />}
      {Boolean(skipReason) && <VisitFact icon="play-skip-forward-outline" color="warning" text={skipReason} />}
      {Boolean(notes) && <VisitFact icon="chatbox-outline" text={notes} />}
      {orders.length + photos.length > 0 && (
        <Row wrap>
          {orders.map(({ id, state, total }) => (
            <Touchable
              key={id}
              label={t('team.visit.order', { total: formatMoney(total, currency), state: t(`orders.states.${state}`) })}
              onPress={() => navigation.navigate('Approval', { id })}
              style={styles.order}
            >
              <Icon name="receipt-outline" size={18} color="text" />
              <Text variant="label">{formatMoney(total, currency)}</Text>
              <OrderStateBadge state={state} />
            </Touchable>
          ))}
          {photos.length > 0 && (
            <Button
              small
              variant="secondary"
              icon="images-outline"
              label={formatNumber(photos.length)}
              aria-label={t('team.photos.count', { count: photos.length })}
              onPress={() => setOpenPath(photos[0].path)}
            />
          )}
        </Row>
      )}
      {openIndex >= 0 && (
        <PhotoViewer
          photos={photos}
          total={photos.length}
          index={openIndex}
          onShow={({ path }) => setOpenPath(path)}
          onClose={() => setOpenPath(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  visit: { ...ruleAbove, paddingTop: space.md },
  order: {
    alignItems: 'center',
    borderColor: colors.hairline,
    borderRadius: radius.card,
    borderWidth: 1,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.md,
  },
});
