import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { SearchCheckList } from '../../../components/SearchCheckList';

export function MatchesStep({ form, choices: { matches } }) {
  const { t } = useTranslation();
  const { field: decisions } = useController({ control: form.control, name: 'matches' });
  const rows = useMemo(
    () =>
      matches.map(({ listed, own, by }) => ({
        value: listed.id,
        label: t('links.matches.listed', listed),
        detail: [t('links.matches.own', own), t(`links.matches.by.${by}`)].join('\n'),
      })),
    [matches, t],
  );

  function setMerged(ids) {
    const merged = new Set(ids);
    decisions.onChange(decisions.value.map((decision) => ({ ...decision, merge: merged.has(decision.productId) })));
  }

  if (rows.length === 0) {
    return (
      <EmptyState
        icon="git-merge-outline"
        title={t('links.matches.emptyTitle')}
        message={t('links.matches.emptyMessage')}
      />
    );
  }
  return (
    <SearchCheckList
      label={t('links.matches.title')}
      searchLabel={t('links.skus.search')}
      rows={rows}
      value={decisions.value.filter(({ merge }) => merge).map(({ productId }) => productId)}
      onChange={setMerged}
    />
  );
}
