import { useTranslation } from 'react-i18next';
import { typedProduct } from '../../../../domain/schemas/catalogue';
import { Card } from '../../../components/Card';
import { FormField } from '../../../components/FormField';
import { Grid } from '../../../components/Grid';
import { MoneyField } from '../../../components/MoneyField';
import { NumberField } from '../../../components/NumberField';
import { useSaveRecord } from '../../../hooks/useCatalogue';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { RecordForm } from './RecordForm';

const BLANK = { name: '', sku: '', barcode: '', price: null, unitsPerCase: null, supplierName: '', cost: null };

export function ProductForm({ org: { kind, currency }, record }) {
  const { t } = useTranslation();
  const form = useSchemaForm(typedProduct(record?.barcode), record ?? BLANK);
  const save = useSaveRecord('products', form.formState.defaultValues);
  const field = (name, label = name) => ({ form, name, label: t(`catalogue.fields.${label}`) });
  const money = { as: MoneyField, currency, hint: t('catalogue.hints.perUnit') };
  const buys = kind === 'distributor';

  return (
    <RecordForm list="products" record={record} form={form} write={save}>
      <Card>
        <FormField {...field('name')} autoFocus={!record} />
        <FormField {...field('sku')} hint={t('catalogue.hints.sku')} autoCapitalize="characters" autoCorrect={false} />
        <FormField {...field('barcode')} hint={t('catalogue.hints.barcode')} inputMode="numeric" />
        <Grid columns={2}>
          <FormField {...field('price', buys ? 'sellingPrice' : 'price')} {...money} />
          <FormField {...field('unitsPerCase')} as={NumberField} />
        </Grid>
      </Card>
      {buys && (
        <Card title={t('catalogue.buying.title')} note={t('catalogue.buying.note')}>
          <FormField {...field('supplierName')} autoCapitalize="words" />
          <FormField {...field('cost')} {...money} />
        </Card>
      )}
    </RecordForm>
  );
}
