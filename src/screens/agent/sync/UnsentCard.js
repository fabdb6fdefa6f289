import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { RowCard } from '../../../components/RowCard';
import { useFeedback } from '../../../context/FeedbackContext';
import { useRecordWrites } from '../../../hooks/useRecords';
import { errorText } from '../../../utils/errorText';
import { CardActions } from './CardActions';
import { useRecordWords } from './useRecordWords';

export function UnsentCard({ entry }) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { discard } = useRecordWrites();
  const { screen, ...words } = useRecordWords(entry);
  const { kind, record, error } = entry;
  if (!error) return <RowCard {...words} tone="neutral" />;

  const question = t('sync.discard', { returnObjects: true });
  async function askToDiscard() {
    if (await confirm({ ...question, icon: 'trash-outline', tone: 'danger' })) await discard(kind, record.id);
  }

  return (
    <RowCard
      {...words}
      tone="danger"
      footer={<CardActions screen={screen} label={question.confirmLabel} onPress={askToDiscard} />}
    >
      <Notice
        tone="danger"
        title={errorText(t, error)}
        message={t([`sync.advice.${error.code}`, 'sync.advice.other'])}
      />
    </RowCard>
  );
}
