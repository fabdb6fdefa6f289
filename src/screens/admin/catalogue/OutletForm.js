import { useTranslation } from 'react-i18next';
import { typedOutlet } from '../../../../domain/schemas/catalogue';
import { Card } from '../../../components/Card';
import { DistributorSelect } from '../../../components/DistributorSelect';
import { FormField } from '../../../components/FormField';
import { OutletFields } from '../../../components/OutletFields';
import { useSaveRecord } from '../../../hooks/useCatalogue';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { RecordForm } from './RecordForm';

const BLANK = { name: '', chainId: null, address: '', lat: null, lng: null, code: '', distributorId: null };

export function OutletForm({ org, record, chains, distributors }) {
  const { t } = useTranslation();
  const form = useSchemaForm(typedOutlet, record ?? BLANK);
  const save = useSaveRecord('outlets', form.formState.defaultValues);
  const field = (name) => ({ form, name, label: t(`catalogue.fields.${name}`) });

  return (
    <RecordForm list="outlets" record={record} form={form} write={save}>
      <Card>
        <OutletFields form={form} chains={chains} autoFocus={!record} />
      </Card>
      <Card>
        {org.kind === 'supplier' && (
          <FormField
            {...field('distributor')}
            name="distributorId"
            as={DistributorSelect}
            distributors={distributors}
          />
        )}
        <FormField
          {...field('code')}
          hint={t(`catalogue.hints.code.${org.kind}`)}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
    </RecordForm>
  );
}
