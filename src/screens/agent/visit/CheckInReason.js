import { useTranslation } from 'react-i18next';
import { OFFSITE_LIMIT_M } from '../../../../domain/visits';
import { Button } from '../../../components/Button';
import { LocationNotice } from '../../../components/LocationNotice';
import { formatMetres } from '../../../utils/format';
import { ReasonDialog } from './ReasonDialog';

/** Asks why the agent checks in off site, or with no position. */
export function CheckInReason({ checkIn }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'visit' });
  const { noGps, distanceM } = checkIn.held;
  const figures = !noGps && { distance: formatMetres(distanceM), limit: formatMetres(OFFSITE_LIMIT_M) };

  return (
    <ReasonDialog
      icon="location-outline"
      tone="warning"
      {...t(noGps ? 'unlocated' : 'offsite', { returnObjects: true, ...figures })}
      submitLabel={t('checkInAnyway')}
      notice={<LocationNotice problem={checkIn.problem} />}
      waiting={checkIn.locating}
      save={checkIn.giveReason}
      onClose={checkIn.cancel}
    >
      <Button
        small
        variant="quiet"
        icon="locate-outline"
        label={t('locateAgain')}
        busy={checkIn.locating}
        onPress={checkIn.begin}
      />
    </ReasonDialog>
  );
}
