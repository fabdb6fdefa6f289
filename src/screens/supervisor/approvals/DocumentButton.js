import { useTranslation } from 'react-i18next';
import { documentPath } from '../../../../domain/approvals';
import { DownloadButton } from '../../../components/DownloadButton';

export function DocumentButton({ order, ...button }) {
  const { t } = useTranslation();
  return (
    <DownloadButton
      icon="document-text-outline"
      path={documentPath(order.id)}
      label={t('approvals.actions.document')}
      {...button}
    />
  );
}
