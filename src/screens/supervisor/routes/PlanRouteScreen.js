import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import { useFeedback } from '../../../context/FeedbackContext';
import { useLayout } from '../../../hooks/useLayout';
import { useAgentDay } from '../../../hooks/useTeam';
import { useUnsavedGuard } from '../../../hooks/useUnsavedGuard';
import { formatWeekday, joinFacts } from '../../../utils/format';
import { RouteEditor } from './RouteEditor';
import { useRouteDraft } from './useRouteDraft';

export function PlanRouteScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const { confirm } = useFeedback();
  const query = useAgentDay(params.id, params.date);
  const draft = useRouteDraft(query.data);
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
      <Button
        label={t('team.route.save')}
        disabled={!draft.unsaved}
        busy={draft.saving}
        onPress={draft.save}
        style={!isPhone && styles.save}
      />
    </>
  );

  return (
    <Screen
      back
      scroll={false}
      title={t('team.route.title')}
      subtitle={query.data && joinFacts(query.data.agent.name, formatWeekday(draft.date))}
      footer={footer}
    >
      <Loaded query={query}>{(day) => <RouteEditor day={day} draft={draft} onChangeDay={changeDay} />}</Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  save: { alignSelf: 'flex-end', minWidth: 200 },
});
