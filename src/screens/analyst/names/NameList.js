import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { chosenName } from '../../../../domain/schemas/names';
import { EmptyState } from '../../../components/EmptyState';
import { FormDialog } from '../../../components/FormDialog';
import { StepFooter } from '../../../components/import/StepFooter';
import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import { SearchCheckList } from '../../../components/SearchCheckList';
import { Text } from '../../../components/Text';
import { useFeedback } from '../../../context/FeedbackContext';
import { useChangeMerges, useMergeNames, useNames } from '../../../hooks/useNames';
import { joinFacts } from '../../../utils/format';
import { MergedNames } from './MergedNames';

const MOST_DISTRIBUTORS_NAMED = 2;

const usedBy = (t, distributors) =>
  distributors.length > MOST_DISTRIBUTORS_NAMED
    ? t('names.distributors', { count: distributors.length })
    : distributors.join(', ');

const toRow = (t, kind, { id, name, count, distributors, merged }) => ({
  value: id,
  label: name,
  detail: joinFacts(t(`names.${kind}.count`, { count }), usedBy(t, distributors)),
  keywords: merged.map((member) => member.name).join(' '),
  count,
  merged,
});

/** The chains or photo categories of all distributors, to merge and to separate. */
export function NameList({ frame, kind, emptyAction }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const [tickedIds, setTickedIds] = useState([]);
  const [naming, setNaming] = useState(false);
  const query = useNames(kind);
  const rows = useMemo(() => query.data?.names.map((name) => toRow(t, kind, name)) ?? [], [query.data, t, kind]);
  const ticked = rows.filter(({ value }) => tickedIds.includes(value)).sort((a, b) => b.count - a.count);
  const ids = ticked.map(({ value }) => value);
  const merge = useMergeNames(kind, ids);
  const change = useChangeMerges(kind);

  const tell = (message, undo) =>
    toast(message, { action: { label: t('actions.undo'), onPress: () => change.mutate(undo) } });

  function onMerged({ name, undo }) {
    setTickedIds([]);
    tell(t('names.merge.done', { name }), undo);
  }

  function separate({ key, name }) {
    change.mutate([{ key, into: null }], { onSuccess: ({ undo }) => tell(t('names.merge.separated', { name }), undo) });
  }

  const footer = rows.length > 0 && (
    <StepFooter
      label={ids.length < 2 ? t('names.merge.action') : t('names.merge.actionFor', { count: ids.length })}
      blocker={ids.length < 2 && t('names.merge.needsTwo')}
      onPress={() => setNaming(true)}
    />
  );

  return (
    <Screen {...frame} footer={footer}>
      <Loaded query={query}>
        {() =>
          rows.length === 0 ? (
            <EmptyState
              icon="git-merge-outline"
              title={t(`names.${kind}.emptyTitle`)}
              message={t(`names.${kind}.emptyMessage`)}
              action={emptyAction}
            />
          ) : (
            <>
              <Text variant="small" color="secondary">
                {t(`names.${kind}.help`)}
              </Text>
              <SearchCheckList
                label={t(`names.tabs.${kind}`)}
                searchLabel={t(`names.${kind}.search`)}
                rows={rows}
                value={ids}
                onChange={setTickedIds}
                renderUnder={({ merged }) => <MergedNames merged={merged} onSeparate={separate} />}
              />
            </>
          )
        }
      </Loaded>
      {naming && (
        <FormDialog
          icon="git-merge-outline"
          title={t('names.merge.actionFor', { count: ids.length })}
          message={t('names.merge.message')}
          schema={chosenName}
          values={{ name: ticked[0]?.label }}
          fields={[{ name: 'name', label: t('names.merge.name') }]}
          write={merge}
          submitLabel={t('names.merge.action')}
          onSaved={onMerged}
          onClose={() => setNaming(false)}
        />
      )}
    </Screen>
  );
}
