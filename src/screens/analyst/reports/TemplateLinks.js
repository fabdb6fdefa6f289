import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/Column';
import { DownloadButton } from '../../../components/DownloadButton';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';

export function TemplateLinks({ kind }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs" align="center">
      <Text variant="small" color="secondary" align="center">
        {t('reports.templates.note')}
      </Text>
      <Row wrap justify="center">
        {['xlsx', 'csv'].map((type) => (
          <DownloadButton
            key={type}
            variant="quiet"
            label={t(`reports.templates.${type}`)}
            path={`/report-templates/${kind}`}
            params={{ type }}
          />
        ))}
      </Row>
    </Column>
  );
}
