import { useTranslation } from 'react-i18next';
import { newDistributor } from '../../../../domain/schemas/distributors';
import { FormDialog } from '../../../components/FormDialog';
import { useAddDistributor } from '../../../hooks/useDistributors';

export function AddDistributorDialog(props) {
  const { t } = useTranslation();
  return (
    <FormDialog
      icon="business-outline"
      title={t('portal.add.title')}
      message={t('portal.add.message')}
      schema={newDistributor}
      values={{ name: '' }}
      fields={[{ name: 'name', label: t('portal.add.name') }]}
      submitLabel={t('actions.add')}
      write={useAddDistributor()}
      {...props}
    />
  );
}
