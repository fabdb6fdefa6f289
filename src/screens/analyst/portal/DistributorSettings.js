import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newDistributor } from '../../../../domain/schemas/distributors';
import { FormDialog } from '../../../components/FormDialog';
import { Grid } from '../../../components/Grid';
import { Notice } from '../../../components/Notice';
import { RowCard } from '../../../components/RowCard';
import { Section } from '../../../components/Section';
import { useFeedback } from '../../../context/FeedbackContext';
import { useChangeDistributor, useRemoveDistributor } from '../../../hooks/useDistributors';
import { useLayout } from '../../../hooks/useLayout';
import { formatMonth } from '../../../utils/format';
import { EndMonthDialog } from './EndMonthDialog';
import { FormatCard } from './FormatCard';

export function DistributorSettings({ distributor }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPhone } = useLayout();
  const { confirm } = useFeedback();
  const { id, name, endMonth, successor, formats, removable } = distributor;
  const change = useChangeDistributor(id);
  const remove = useRemoveDistributor(id);
  const [editing, setEditing] = useState(null);
  const close = () => setEditing(null);

  async function askToRemove() {
    const title = t('portal.settings.removeTitle', { name });
    const message = t('portal.settings.removeDetail');
    if (await confirm({ title, message, confirmLabel: t('actions.remove'), icon: 'trash-outline', tone: 'danger' }))
      remove.mutate(undefined, { onSuccess: () => navigation.goBack() });
  }

  return (
    <>
      <Grid columns={isPhone ? 1 : 2}>
        <Section title={t('portal.distributor')}>
          <RowCard
            icon="create-outline"
            title={t('portal.add.name')}
            detail={name}
            onPress={() => setEditing('name')}
          />
          <RowCard
            icon="calendar-outline"
            title={t('portal.end.label')}
            detail={endMonth ? formatMonth(endMonth, 'long') : t('portal.end.none')}
            onPress={() => setEditing('endMonth')}
          />
          {successor && (
            <Notice icon="link-outline" message={t('portal.settings.successor', { name: successor.name })} />
          )}
          {removable && (
            <RowCard
              icon="trash-outline"
              tone="danger"
              title={t('actions.remove')}
              detail={t('portal.settings.removeDetail')}
              onPress={askToRemove}
            />
          )}
        </Section>
        <Section title={t('portal.formats.title')}>
          {formats.length === 0 && <Notice tone="neutral" message={t('portal.formats.none')} />}
          {formats.map((remembered) => (
            <FormatCard key={remembered.kind} distributorId={id} {...remembered} />
          ))}
        </Section>
      </Grid>
      {editing === 'endMonth' && <EndMonthDialog distributor={distributor} onClose={close} />}
      {editing === 'name' && (
        <FormDialog
          icon="create-outline"
          title={t('portal.settings.rename')}
          schema={newDistributor}
          values={{ name }}
          fields={[{ name: 'name', label: t('portal.add.name') }]}
          write={change}
          onClose={close}
        />
      )}
    </>
  );
}
