import { useTranslation } from 'react-i18next';
import { Column } from '../Column';
import { DownloadButton } from '../DownloadButton';
import { Row } from '../Row';
import { Text } from '../Text';

export function TemplateLinks({ note, path }) {
  const { t } = useTranslation();
  return (
    <Column gap="xs" align="center">
      <Text variant="small" color="secondary" align="center">
        {note}
      </Text>
      <Row wrap justify="center">
        {['xlsx', 'csv'].map((type) => (
          <DownloadButton
            key={type}
            variant="quiet"
            label={t(`reports.templates.${type}`)}
            path={path}
            params={{ type }}
          />
        ))}
      </Row>
    </Column>
  );
}
