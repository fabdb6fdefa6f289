import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FIX_WAIT_MS } from '../../../../domain/visits';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import { FooterButtons } from '../../../components/FooterButtons';
import { Text } from '../../../components/Text';
import { useFeedback } from '../../../context/FeedbackContext';
import { useCheckIn } from '../../../hooks/useCheckIn';
import { useFocusWhen } from '../../../hooks/useFocusWhen';
import { useRecordsBy } from '../../../hooks/useRecords';
import { useSettled } from '../../../hooks/useSettled';
import { useCheckOut, useSkip } from '../../../hooks/useVisit';
import { CheckInReason } from './CheckInReason';
import { ReasonSheet } from './ReasonSheet';

// Check out takes the place of Check in and of the camera's Done, where one tap too many would end the visit for good.
const STRAY_TAP_MS = 800;

export function VisitActions({ outlet, visit, onRoute, shooting, scrollRef }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { toast } = useFeedback();
  const checkIn = useCheckIn(outlet, visit);
  const checkOut = useCheckOut(visit);
  const { skip, restore } = useSkip(outlet, visit);
  const [skipping, setSkipping] = useState(false);
  const status = visit?.status ?? 'planned';
  const underThumb = shooting ? 'camera' : status;
  const shownBefore = useSettled(underThumb, STRAY_TAP_MS);
  const justShown = shownBefore !== underThumb;
  const justBegun = status === 'inProgress' && !['inProgress', 'camera'].includes(shownBefore);
  // Check in is the page's last control, so Tab would go on past the work that it opens.
  useFocusWhen(justBegun && !checkIn.held, scrollRef);
  const orders = useRecordsBy('order', 'visitId', visit?.id);
  const ordered = orders.length > 0 && orders.every((order) => order.state !== 'draft');

  const moveOn = () => navigation.popTo('Tabs', { screen: 'Today' });

  async function leave() {
    if (!(await checkOut())) return;
    toast(t('visit.checkedOut', { name: outlet.name }));
    moveOn();
  }

  const begin = { icon: 'location-outline', label: t('visit.checkIn'), busy: checkIn.locating, onPress: checkIn.begin };
  const end = { icon: 'log-out-outline', label: t('visit.checkOut'), disabled: justShown, onPress: leave };
  const [main, other] = {
    planned: [begin, onRoute && { label: t('today.skip.action'), onPress: () => setSkipping(true) }],
    skipped: [begin, { label: t('today.skip.restore'), onPress: restore }],
    inProgress: [{ ...end, variant: ordered ? 'primary' : 'secondary' }],
    done: [{ ...begin, variant: 'secondary', label: t('visit.again') }],
  }[status];

  return (
    <>
      {checkIn.locating && (
        <Text variant="small" color="secondary" align="center" role="status">
          {t('visit.locating', { seconds: FIX_WAIT_MS / 1000 })}
        </Text>
      )}
      <FooterButtons>
        {other && <Button variant="secondary" disabled={checkIn.locating} {...other} />}
        <Column grow>
          <Button {...main} />
        </Column>
      </FooterButtons>
      {checkIn.held && <CheckInReason checkIn={checkIn} />}
      {skipping && (
        <ReasonSheet
          {...t('today.skip.prompt', { returnObjects: true, name: outlet.name })}
          save={skip}
          onSaved={moveOn}
          onClose={() => setSkipping(false)}
        />
      )}
    </>
  );
}
