import { useTranslation } from 'react-i18next';
import { OFFSITE_LIMIT_M } from '../../../../domain/visits';
import { Button } from '../../../components/Button';
import { LocationNotice } from '../../../components/LocationNotice';
import { Notice } from '../../../components/Notice';
import { formatMetres } from '../../../utils/format';
import { ReasonSheet } from './ReasonSheet';

/** Asks why the agent checks in off site, or with no position. */
export function CheckInReason({ checkIn }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'visit' });
  const { noGps, distanceM } = checkIn.held;
  const figures = !noGps && { distance: formatMetres(distanceM), limit: formatMetres(OFFSITE_LIMIT_M) };

  return (
    <ReasonSheet
      {...t(noGps ? 'unlocated' : 'offsite', { returnObjects: true, ...figures })}
      submitLabel={t('checkInAnyway')}
      waiting={checkIn.locating}
      save={checkIn.giveReason}
      onClose={checkIn.cancel}
    >
      {noGps ? (
        <LocationNotice problem={checkIn.problem} />
      ) : (
        <Notice tone="warning" icon="location-outline" title={t('away', figures)} />
      )}
      <Button
        small
        variant="secondary"
        icon="locate-outline"
        label={t('locateAgain')}
        busy={checkIn.locating}
        onPress={checkIn.begin}
      />
    </ReasonSheet>
  );
}
