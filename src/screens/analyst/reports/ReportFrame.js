import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { StepScreen } from '../../../components/import/StepScreen';
import { Loaded } from '../../../components/Loaded';
import { useFeedback } from '../../../context/FeedbackContext';
import { useDiscardReport } from '../../../hooks/useReports';
import { REPORT_STATES } from './reportStates';

/** What every step of a report has around it. `query` is the report's read. */
export function ReportFrame({ query, step, width = 'reading', footer, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const { id, state, kind, fileName, distributorName } = query.data;
  const discard = useDiscardReport(id);

  async function askToDiscard() {
    const question = { ...t('reports.discard', { returnObjects: true }), icon: 'trash-outline', tone: 'danger' };
    if (await confirm(question)) discard.mutate(undefined, { onSuccess: () => navigation.goBack() });
  }

  return (
    <StepScreen
      step={step}
      title={distributorName}
      subtitle={`${t(`reports.kinds.${kind}`)} · ${fileName}`}
      width={width}
      footer={footer}
      actions={
        REPORT_STATES[state].discardable && (
          <IconButton
            icon="trash-outline"
            label={t('reports.discardUpload')}
            busy={discard.isPending}
            onPress={askToDiscard}
          />
        )
      }
    >
      <Loaded query={query}>{() => children}</Loaded>
    </StepScreen>
  );
}
