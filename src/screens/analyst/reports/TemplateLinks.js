import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useDownload } from '../../../hooks/useDownload';

export function TemplateLinks({ kind }) {
  const { t } = useTranslation();
  const download = useDownload(`/report-templates/${kind}`);
  return (
    <Column gap="xs" align="center">
      <Text variant="small" color="secondary" align="center">
        {t('reports.templates.note')}
      </Text>
      <Row wrap justify="center">
        {['xlsx', 'csv'].map((type) => (
          <Button
            key={type}
            small
            variant="quiet"
            icon="download-outline"
            label={t(`reports.templates.${type}`)}
            busy={download.isPending && download.variables.type === type}
            onPress={() => download.mutate({ type })}
          />
        ))}
      </Row>
    </Column>
  );
}
