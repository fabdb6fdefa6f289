import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { COMPANY_FIELDS, companyDetails } from '../../../domain/schemas/company';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormField } from '../../components/FormField';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFeedback } from '../../context/FeedbackContext';
import { SubmitContext } from '../../context/SubmitContext';
import { useSaveCompany } from '../../hooks/useCompany';
import { useDownload } from '../../hooks/useDownload';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useUnsavedGuard } from '../../hooks/useUnsavedGuard';
import { LogoTile } from './LogoTile';

const CODE = { autoCapitalize: 'characters', autoCorrect: false };
const INPUTS = {
  legalName: { autoCapitalize: 'words', autoComplete: 'organization' },
  taxId: CODE,
  bankAccount: CODE,
  address: { multiline: true, autoComplete: 'street-address' },
};
const CHARACTERS_NAMED = 12;

const valuesOf = (company) => Object.fromEntries(COMPANY_FIELDS.map((name) => [name, company[name]]));
const named = ({ unprintable }) => ({
  characters: unprintable.slice(0, CHARACTERS_NAMED).join(' ') + (unprintable.length > CHARACTERS_NAMED ? ' …' : ''),
});

export function CompanyForm({ query, frame }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const company = query.data;
  const save = useSaveCompany();
  const preview = useDownload('/documents/preview');
  const form = useSchemaForm(companyDetails, valuesOf(company));
  const typed = useWatch({ control: form.control });
  const { isDirty } = form.formState;
  const [tried, setTried] = useState(false);
  const leave = useUnsavedGuard(isDirty);

  // A tab stays mounted, so it follows what is saved elsewhere, unless something is being typed.
  const follow = useEffectEvent((saved) => isDirty || form.reset(valuesOf(saved)));
  useEffect(() => {
    follow(company);
  }, [company]);

  const saveAnd = (next) =>
    form.handleSubmit((details) => {
      function onSuccess(saved) {
        form.reset(valuesOf(saved));
        if (saved.unprintable.length > 0) toast(t('company.unprintable.saved', named(saved)), { tone: 'danger' });
        else toast(t('company.saved'));
        if (saved.complete) next(saved);
      }
      setTried(true);
      if (isDirty) save.mutate({ ...details, seen: form.formState.defaultValues }, { onSuccess });
      else if (Object.values(details).every(Boolean)) next(company);
    });
  const submit = saveAnd(({ unprintable }) => frame.back && (!isDirty || unprintable.length === 0) && leave());

  const footer = (
    <>
      <ErrorNotice error={save.error} />
      <Row gap="md">
        <Button
          variant="secondary"
          label={t('company.preview')}
          busy={preview.isPending}
          onPress={saveAnd(() => preview.mutate())}
        />
        <Column grow>
          <Button label={t('actions.save')} busy={save.isPending} disabled={!isDirty && !frame.back} onPress={submit} />
        </Column>
      </Row>
    </>
  );

  const field = (name) => (
    <FormField
      key={name}
      form={form}
      name={name}
      label={t(`company.fields.${name}`)}
      hint={t(`company.hints.${name}`, '')}
      {...INPUTS[name]}
      {...(tried && !typed[name] && { error: t('company.needed') })}
    />
  );

  return (
    <Screen {...frame} footer={footer}>
      <Loaded query={query}>
        {() => (
          <Column gap="lg">
            <Column gap="xs">
              {!frame.back && (
                <Text variant="section" heading={2}>
                  {t('company.title')}
                </Text>
              )}
              <Text variant="small" color="secondary">
                {t('company.lead')}
              </Text>
            </Column>
            {!company.complete && <Notice message={t('company.incomplete')} />}
            {company.unprintable.length > 0 && (
              <Notice
                tone="warning"
                title={t('company.unprintable.title', named(company))}
                message={t('company.unprintable.message')}
              />
            )}
            <SubmitContext value={submit}>{COMPANY_FIELDS.map(field)}</SubmitContext>
            <LogoTile logoKey={company.logoKey} />
          </Column>
        )}
      </Loaded>
    </Screen>
  );
}
