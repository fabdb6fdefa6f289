import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { REPORT_KINDS } from '../../../../domain/schemas/reports';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Field } from '../../../components/Field';
import { FileTile } from '../../../components/import/FileTile';
import { ImportProgress } from '../../../components/import/ImportProgress';
import { TemplateLinks } from '../../../components/import/TemplateLinks';
import { Notice } from '../../../components/Notice';
import { Segments } from '../../../components/Segments';
import { useUploadReport } from '../../../hooks/useReports';
import { formatMonth } from '../../../utils/format';
import { AddDistributorDialog } from '../portal/AddDistributorDialog';
import { SenderField } from './SenderField';

/** Sends a file as soon as it is known whose it is. `wanted` is what the user came to upload. */
export function UploadForm({ senders, wanted }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const upload = useUploadReport();
  const [distributorId, setDistributorId] = useState(
    senders.length === 1 ? senders[0].id : senders.find(({ id }) => id === wanted.distributorId)?.id,
  );
  const [kind, setKind] = useState(wanted.kind);
  const [file, setFile] = useState(null);
  const [adding, setAdding] = useState(false);
  const month = kind === 'sales' && distributorId === wanted.distributorId ? wanted.month : undefined;

  function send(changes) {
    const onSuccess = ({ id }) => navigation.replace('Report', month ? { id, month } : { id });
    upload.mutate({ distributorId, kind, file, ...changes }, { onSuccess });
  }
  function takeFile(chosen) {
    setFile(chosen);
    if (distributorId) send({ file: chosen });
    else if (senders.length === 0) setAdding(true);
  }
  function takeNewDistributor({ id }) {
    setDistributorId(id);
    if (file) send({ distributorId: id });
  }

  if (upload.isPending || upload.isSuccess) {
    const title = t('reports.upload.sending');
    return <ImportProgress icon="cloud-upload-outline" title={title} message={file.name} value={upload.progress} />;
  }
  return (
    <Column gap="gutter">
      {month && <Notice message={t('reports.upload.forMonth', { month: formatMonth(month, 'long') })} />}
      <SenderField
        senders={senders}
        value={distributorId}
        error={file && !distributorId && t('reports.upload.whose')}
        onChange={setDistributorId}
        onAdd={() => setAdding(true)}
      />
      <Field label={t('reports.upload.kind')} hint={t(`reports.upload.needs.${kind}`)}>
        <Segments
          label={t('reports.upload.kind')}
          options={REPORT_KINDS.map((value) => ({ value, label: t(`reports.kinds.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      </Field>
      <FileTile file={file} onChange={takeFile} />
      <ErrorNotice error={upload.error} />
      {file && <Button label={t('reports.upload.send')} disabled={!distributorId} onPress={send} />}
      <TemplateLinks note={t('reports.templates.note')} path={`/report-templates/${kind}`} />
      {adding && <AddDistributorDialog onSaved={takeNewDistributor} onClose={() => setAdding(false)} />}
    </Column>
  );
}
