import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { organisationChange } from '../../../domain/schemas/accounts';
import { Avatar } from '../../components/Avatar';
import { FormDialog } from '../../components/FormDialog';
import { IconButton } from '../../components/IconButton';
import { RowCard } from '../../components/RowCard';
import { TimeZoneSelect } from '../../components/TimeZoneSelect';
import { useFeedback } from '../../context/FeedbackContext';
import { useChangeOrganisation } from '../../hooks/useSettings';

const placeOf = (timeZone) => timeZone.replace(/.*\//, '').replace(/_/g, ' ');

export function OrganisationCard({ org: { name, kind, currency, timeZone } }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const [editing, setEditing] = useState(null);
  const change = useChangeOrganisation(editing);

  return (
    <>
      <RowCard
        leading={<Avatar name={name} size={44} />}
        title={name}
        detail={t('settings.about', { kind: t(`orgKinds.${kind}`), currency, place: placeOf(timeZone) })}
        action={
          <IconButton
            icon="create-outline"
            label={t('settings.organisation.edit')}
            onPress={() => setEditing({ name, timeZone })}
          />
        }
      />
      {editing && (
        <FormDialog
          icon="business-outline"
          title={t('settings.organisation.title')}
          message={t('settings.organisation.message')}
          schema={organisationChange}
          values={editing}
          fields={[
            { name: 'name', label: t('account.create.name'), autoComplete: 'organization' },
            { name: 'timeZone', as: TimeZoneSelect },
          ]}
          write={change}
          onSaved={() => toast(t('settings.organisation.saved'))}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
