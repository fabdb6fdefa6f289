import { hasGoneSilent, latestMonthOf, owedMonths } from '../../../../domain/arrears';
import { formatMonth } from '../../../utils/format';

function standing(t, distributor) {
  const { kind, firstDay, endMonth } = distributor;
  if (hasGoneSilent(distributor))
    return t('portal.standing.silent', { month: formatMonth(latestMonthOf(distributor)) });
  const owed = owedMonths(distributor);
  if (owed.length > 0) return t('portal.standing.owes', { count: owed.length, month: formatMonth(owed[0]) });
  if (endMonth) return t('portal.standing.until', { month: formatMonth(endMonth) });
  return t(firstDay ? 'portal.standing.upToDate' : `portal.standing.nothingYet.${kind}`);
}

/** "Sends files · Owes Dec 2026" */
export const standingText = (t, distributor) =>
  `${t(`portal.kinds.${distributor.kind}`)} · ${standing(t, distributor)}`;
