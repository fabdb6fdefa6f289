import { useTranslation } from 'react-i18next';
import { newName } from '../../../../domain/schemas/catalogue';
import { FormDialog } from '../../../components/FormDialog';
import { useSaveRecord } from '../../../hooks/useCatalogue';

export function NameDialog({ list, record: { id, name }, ...dialog }) {
  const { t } = useTranslation();
  return (
    <FormDialog
      {...dialog}
      title={t(`catalogue.${list}.${id ? 'edit' : 'new'}`)}
      schema={newName}
      values={{ name }}
      fields={[{ name: 'name', label: t('catalogue.fields.name') }]}
      write={useSaveRecord(list, { id, name })}
    />
  );
}
