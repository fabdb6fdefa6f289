import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Loaded } from '../../../components/Loaded';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { useFeedback } from '../../../context/FeedbackContext';
import { useLayout } from '../../../hooks/useLayout';
import { useAgentDay } from '../../../hooks/useTeam';
import { useUnsavedGuard } from '../../../hooks/useUnsavedGuard';
import { formatWeekday, joinFacts } from '../../../utils/format';
import { MapSkeleton } from '../team/MapSkeleton';
import { RepeatSelect } from './RepeatSelect';
import { RouteEditor } from './RouteEditor';
import { useRouteDraft } from './useRouteDraft';

export function PlanRouteScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const { confirm } = useFeedback();
  const query = useAgentDay(params.id, params.date);
  const draft = useRouteDraft(query.data);
  const isPlannable = query.data && query.data.date >= query.data.today;
  const showToday = () => navigation.setParams({ date: undefined });
  useUnsavedGuard(draft.unsaved);

  async function changeDay(date) {
    if (date === draft.date) return;
    if (draft.unsaved && !(await confirm({ ...t('unsaved', { returnObjects: true }), tone: 'danger' }))) return;
    draft.discard();
    navigation.setParams({ date });
  }

  const footer = (
    <>
      <ErrorNotice error={draft.error} />
      <Row gap="md" justify="flex-end">
        {isPlannable && (
          <RepeatSelect
            date={draft.date}
            planned={query.data.repeatWeeks}
            value={draft.repeatWeeks}
            onChange={(repeatWeeks) => draft.change({ repeatWeeks })}
          />
        )}
        <Button
          label={t('team.route.save')}
          disabled={!draft.unsaved}
          busy={draft.saving}
          onPress={draft.save}
          style={isPhone ? styles.fill : styles.save}
        />
      </Row>
    </>
  );

  return (
    <Screen
      back
      scroll={false}
      title={t('team.route.title')}
      subtitle={query.data && joinFacts(formatWeekday(draft.date), query.data.agent.name)}
      awaitsSubtitle={query.isPending}
      footer={(query.data || !query.error) && footer}
    >
      <Loaded
        query={query}
        skeleton={<MapSkeleton />}
        onClear={Boolean(params.date) && showToday}
        clearLabel={t('team.week.backToToday')}
      >
        {(day) => <RouteEditor day={day} draft={draft} startAdding={params.step === 'add'} onChangeDay={changeDay} />}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  save: { minWidth: 200 },
});
