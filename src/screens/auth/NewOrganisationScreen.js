import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { firstOrganisation, newOrganisation } from '../../../domain/schemas/accounts';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormField } from '../../components/FormField';
import { Loaded } from '../../components/Loaded';
import { RadioList } from '../../components/RadioList';
import { Screen } from '../../components/Screen';
import { Select } from '../../components/Select';
import { TimeZoneSelect } from '../../components/TimeZoneSelect';
import { useSession } from '../../context/SessionContext';
import { SubmitContext } from '../../context/SubmitContext';
import { useCreateOrganisation, useRegions } from '../../hooks/useAccount';
import { useFormWithName } from '../../hooks/useFormWithName';
import { useLayout } from '../../hooks/useLayout';
import { useUnsavedGuard } from '../../hooks/useUnsavedGuard';

/** An `invitation` to link gives, as params, its id and the `kind` and `currency` that it needs. */
export function NewOrganisationScreen({ route }) {
  const { t } = useTranslation();
  const { isDesktop } = useLayout();
  const { kind, currency = '', invitation } = route.params ?? {};
  // A newcomer's name is only a guess from their address, and their invitations will carry it.
  const asksName = !useSession().role;
  const regions = useRegions();
  const create = useCreateOrganisation(invitation);
  const form = useFormWithName(asksName ? firstOrganisation : newOrganisation, 'founderName', {
    name: '',
    kind,
    currency,
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  useUnsavedGuard(form.formState.isDirty);
  const submit = form.handleSubmit((org) => create.mutate(org));

  const kinds = ['supplier', 'distributor'].map((value) => ({
    value,
    label: t(`orgKinds.${value}`),
    detail: t(`account.create.${value}`),
  }));
  const currencies = useMemo(
    () => regions.data?.currencies.map(({ code, name }) => ({ value: code, label: `${code} · ${name}` })),
    [regions.data],
  );

  return (
    <Screen
      back
      title={t('account.create.title')}
      width="form"
      footer={
        regions.data && (
          <>
            <ErrorNotice error={create.error} />
            <Button label={t('account.create.submit')} busy={create.isPending} onPress={submit} />
          </>
        )
      }
    >
      <Loaded query={regions}>
        {() => (
          <SubmitContext value={isDesktop && submit}>
            <Column gap="gutter">
              <FormField form={form} name="name" label={t('account.create.name')} autoComplete="organization" />
              <FormField form={form} name="kind" as={RadioList} label={t('account.create.kind')} options={kinds} />
              <FormField form={form} name="timeZone" as={TimeZoneSelect} />
              <FormField
                form={form}
                name="currency"
                as={Select}
                label={t('account.create.currency')}
                hint={t('account.create.currencyHint')}
                options={currencies}
              />
              {asksName && (
                <FormField
                  form={form}
                  name="founderName"
                  label={t('account.yourName')}
                  hint={t('account.create.founderHint')}
                  autoComplete="name"
                />
              )}
            </Column>
          </SubmitContext>
        )}
      </Loaded>
    </Screen>
  );
}
