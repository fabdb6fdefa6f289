import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { RowCard } from '../../../components/RowCard';
import { useLayout } from '../../../hooks/useLayout';
import { formatDay } from '../../../utils/format';

const LOOKS = {
  active: { icon: 'link-outline', tone: 'success' },
  invited: { icon: 'paper-plane-outline', tone: 'info' },
  declined: { icon: 'close-outline', tone: 'danger' },
  ended: { icon: 'unlink-outline', tone: 'neutral' },
};

/** A link or a sent invitation: as a row of the list, or with no `onPress` at the head of its own page. */
export function LinkCard({ link: { name, state, since, skuCount, waiting }, onPress }) {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const { icon, tone } = LOOKS[state];
  const inList = Boolean(onPress);

  const detail =
    inList && state === 'active'
      ? t('links.skuCount', { count: skuCount })
      : t(`links.since.${state}`, { day: formatDay(since) });
  // On a phone an address needs the whole row, and the line under it already tells the state.
  const badge =
    inList && waiting > 0 ? (
      <Badge tone="warning" label={t('links.toReview', { count: waiting })} />
    ) : (
      !isPhone && <Badge tone={tone} label={t(`links.states.${state}`)} />
    );

  return <RowCard icon={icon} tone={tone} title={name} detail={detail} badge={badge} onPress={onPress} />;
}
