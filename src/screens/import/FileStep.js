import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Column';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FileTile } from '../../components/import/FileTile';
import { ImportProgress } from '../../components/import/ImportProgress';
import { TemplateLinks } from '../../components/import/TemplateLinks';
import { Text } from '../../components/Text';
import { ImportFrame } from './ImportFrame';

export function FileStep({ flow }) {
  const { t } = useTranslation();
  const { kind, upload, reading } = flow;

  return (
    <ImportFrame flow={flow} step="file" width="form">
      {upload.isPending ? (
        <ImportProgress
          icon="cloud-upload-outline"
          title={t(upload.progress < 1 ? 'reports.upload.sending' : 'reports.working.reading.title')}
          message={upload.variables.name}
          value={upload.progress}
        />
      ) : (
        <Column gap="gutter">
          <Text color="secondary">{t(`importing.kinds.${kind}.needs`)}</Text>
          <FileTile onChange={upload.mutate} />
          <ErrorNotice error={upload.error ?? reading?.problem} />
          <TemplateLinks note={t('importing.templates')} path={`/imports/${kind}/template`} />
        </Column>
      )}
    </ImportFrame>
  );
}
