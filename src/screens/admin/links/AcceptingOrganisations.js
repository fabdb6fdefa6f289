import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/Badge';
import { RowCard } from '../../../components/RowCard';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { errorText } from '../../../utils/errorText';

/** The organisations for which the person could accept an invitation. `acting` is the one they are in as its admin. */
export function AcceptingOrganisations({
  invitation: { orgs, side, currency, inviterName },
  acting,
  onEnter,
  onCreate,
}) {
  const { t } = useTranslation();

  function rowFor({ id, obstacle }) {
    if (obstacle) return { tone: 'neutral', detail: errorText(t, obstacle) };
    if (id === acting?.id)
      return { badge: <Badge tone="success" icon="checkmark" label={t('account.picker.current')} /> };
    return { detail: t('links.received.other'), onPress: () => onEnter({ id }) };
  }

  return (
    <Section title={t('links.received.acceptFor')}>
      {orgs.map((org) => (
        <RowCard key={org.id} icon="business-outline" title={org.name} {...rowFor(org)} />
      ))}
      {orgs.every(({ obstacle }) => obstacle) && (
        <RowCard
          icon="add"
          title={t('links.received.newOrg', { context: side })}
          detail={t('links.received.newOrgDetail', { currency })}
          onPress={onCreate}
        />
      )}
      {orgs.length === 0 && (
        <Text variant="small" color="secondary">
          {t('links.received.notAdmin', { name: inviterName })}
        </Text>
      )}
    </Section>
  );
}
