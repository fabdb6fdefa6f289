import { useTranslation } from 'react-i18next';
import { sellingPrice } from '../../../../domain/schemas/catalogue';
import { Card } from '../../../components/Card';
import { FormField } from '../../../components/FormField';
import { MoneyField } from '../../../components/MoneyField';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useSaveSellingPrice } from '../../../hooks/useCatalogue';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { formatMoney, formatNumber, NO_VALUE } from '../../../utils/format';
import { RecordForm } from './RecordForm';

export function LinkedProductForm({ org: { currency }, record }) {
  const { t } = useTranslation();
  const form = useSchemaForm(sellingPrice, record);
  const save = useSaveSellingPrice(form.formState.defaultValues);
  const facts = {
    sku: record.sku,
    barcode: record.barcode || NO_VALUE,
    unitsPerCase: formatNumber(record.unitsPerCase),
    suppliersPrice: formatMoney(record.price, currency),
  };

  return (
    <RecordForm list="products" record={record} form={form} write={save}>
      <Card title={record.name}>
        {Object.entries(facts).map(([name, fact]) => (
          <Row key={name} justify="space-between" gap="lg">
            <Text variant="small" color="secondary">
              {t(`catalogue.fields.${name}`)}
            </Text>
            <Text variant="label" align="right" selectable>
              {fact}
            </Text>
          </Row>
        ))}
        <Notice icon="link-outline" message={t('errors.product_linked', { supplierName: record.supplierName })} />
      </Card>
      <Card>
        <FormField
          form={form}
          name="sellingPrice"
          as={MoneyField}
          currency={currency}
          placeholder={record.price === null ? undefined : facts.suppliersPrice}
          label={t('catalogue.fields.sellingPrice')}
          hint={t('catalogue.hints.sellingPrice')}
        />
      </Card>
    </RecordForm>
  );
}
