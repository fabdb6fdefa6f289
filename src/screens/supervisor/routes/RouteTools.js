import { useTranslation } from 'react-i18next';
import { isPlaced } from '../../../../domain/geo';
import { nearestNeighbour, roundTripM, shortenRest } from '../../../../domain/route';
import { hasBegun } from '../../../../domain/visits';
import { Button } from '../../../components/Button';
import { Grid } from '../../../components/Grid';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useFeedback } from '../../../context/FeedbackContext';
import { formatMetres } from '../../../utils/format';
import { routeSummary, weeksAfter } from '../team/wording';

const FEWEST_TO_SHORTEN = 3;

// What has been visited stays in front, and otherwise the first stop does.
function shorten(stops) {
  const visited = stops.filter(hasBegun);
  const behind = visited.some(isPlaced) ? visited : [...visited, stops.find(isPlaced)];
  const ahead = stops.filter((stop) => !behind.includes(stop));
  const shortened = shortenRest(behind, ahead);
  const greedy = [...behind, ...nearestNeighbour(behind.filter(isPlaced).pop(), ahead)];
  return {
    shortened,
    before: roundTripM([...behind, ...ahead]),
    after: roundTripM(shortened),
    nearest: roundTripM(greedy),
  };
}

export function RouteTools({ day, draft, onAdd }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const { stops, shortening, change } = draft;

  function onShorten() {
    const { shortened, ...metres } = shorten(stops);
    if (metres.before - metres.after < 1) toast(t('team.route.shortest'));
    else change({ stops: shortened, shortening: { ...metres, earlierStops: stops } });
  }

  return (
    <>
      {stops.length > 0 && (
        <Grid columns={2}>
          <Button small variant="secondary" icon="add" label={t('team.route.add')} onPress={onAdd} />
          <Button
            small
            variant="secondary"
            icon="git-compare-outline"
            label={t('team.route.shorten')}
            disabled={stops.filter(isPlaced).length < FEWEST_TO_SHORTEN}
            onPress={onShorten}
          />
        </Grid>
      )}
      {shortening && (
        <Notice
          tone="success"
          title={t('team.route.saving', { length: formatMetres(shortening.before - shortening.after) })}
          message={t('team.route.shortened', {
            before: formatMetres(shortening.before),
            after: formatMetres(shortening.after),
            nearest: formatMetres(shortening.nearest),
          })}
          action={{ label: t('actions.undo'), onPress: () => change({ stops: shortening.earlierStops }) }}
        />
      )}
      {day.repeatWeeks > 0 && (
        <Notice icon="repeat" message={t('team.route.repeating', weeksAfter(day.date, day.repeatWeeks))} />
      )}
      {stops.length > 0 && (
        <Row justify="space-between">
          <Text variant="label" aria-live="polite">
            {routeSummary(t, stops)}
          </Text>
          <Button
            small
            variant="quiet"
            label={t('team.route.clear')}
            disabled={stops.every(hasBegun)}
            onPress={() => change({ stops: stops.filter(hasBegun) })}
          />
        </Row>
      )}
    </>
  );
}
