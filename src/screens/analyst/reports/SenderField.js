import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import { Field } from '../../../components/Field';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { Select } from '../../../components/Select';

/** Which file distributor a file came from, with a way to add one on the spot. */
export function SenderField({ senders, value, error, onChange, onAdd }) {
  const { t } = useTranslation();
  const label = t('portal.distributor');
  const options = senders.map(({ id, name }) => ({ value: id, label: name }));

  if (senders.length === 0) {
    return (
      <Field label={label} error={error}>
        <Button variant="secondary" icon="add" label={t('portal.empty.action')} onPress={onAdd} />
      </Field>
    );
  }
  return (
    <Column gap="sm">
      <Row align="flex-end">
        <Column grow>
          <Select {...{ label, options, value, onChange }} />
        </Column>
        <Button variant="secondary" icon="add" label={t('reports.upload.newSender')} onPress={onAdd} />
      </Row>
      {Boolean(error) && <Notice tone="warning" message={error} />}
    </Column>
  );
}
