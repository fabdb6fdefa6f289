import { useTranslation } from 'react-i18next';
import { indexBy } from '../../../../domain/lists';
import { CheckList } from '../../../components/CheckList';
import { formatDay } from '../../../utils/format';

/** The `outlets` that a search found, to tick. What is `ticked` stays so from one search to the next. */
export function OutletChoices({ outlets, ticked, onChange }) {
  const { t } = useTranslation();
  const tickedIds = new Set(ticked.map(({ id }) => id));
  const shown = indexBy(outlets, ({ id }) => id);

  const rows = outlets.map(({ id, name, address, lastVisitedOn, plannedFor }) => {
    const lastVisit = lastVisitedOn
      ? t('team.outlets.lastVisit', { day: formatDay(lastVisitedOn) })
      : t('team.outlets.neverVisited');
    const standing = plannedFor ? t('team.outlets.plannedFor', { name: plannedFor }) : lastVisit;
    return { value: id, label: name, detail: [address, standing].filter(Boolean).join('\n') };
  });

  const ticks = {
    has: (id) => tickedIds.has(id),
    toggle: (id) => onChange(tickedIds.has(id) ? ticked.filter((one) => one.id !== id) : [...ticked, shown.get(id)]),
    count: ticked.length,
    all: outlets.every(({ id }) => tickedIds.has(id)),
    setAll: (all) => onChange([...ticked.filter(({ id }) => !shown.has(id)), ...(all ? outlets : [])]),
  };
  return <CheckList label={t('team.outlets.label')} rows={rows} ticks={ticks} />;
}
