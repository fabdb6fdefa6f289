import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { useFeedback } from '../../context/FeedbackContext';
import { useHideChecklist } from '../../hooks/useSettings';
import { ChecklistStep } from './ChecklistStep';

const DESTINATIONS = {
  products: ['Catalogues', { tab: 'products' }],
  outlets: ['Catalogues', { tab: 'outlets' }],
  company: ['Company'],
  distributors: ['InviteToLink'],
  team: ['InviteUsers'],
};

export function Checklist({ steps, kind }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { confirm } = useFeedback();
  const hide = useHideChecklist();
  const open = steps.filter(({ done }) => !done);
  const progress = { done: steps.length - open.length, total: steps.length };

  async function askToHide() {
    const question = t('settings.checklist.hideQuestion', { returnObjects: true });
    if (await confirm({ ...question, icon: 'eye-off-outline' })) hide.mutate();
  }

  return (
    <Card
      title={t('settings.checklist.title')}
      note={t('settings.checklist.progress', progress)}
      action={
        <IconButton icon="close" label={t('settings.checklist.hide')} busy={hide.isPending} onPress={askToHide} />
      }
    >
      <ProgressBar value={progress.done / progress.total} height={4} />
      <Column gap="xs">
        {steps.map(({ step, done }, index) => (
          <ChecklistStep
            key={step}
            number={index + 1}
            title={t(`settings.checklist.${step}.title`)}
            detail={t(`settings.checklist.${step}.detail`, { context: kind })}
            done={done}
            next={step === open[0].step}
            onPress={() => navigate(...DESTINATIONS[step])}
          />
        ))}
      </Column>
    </Card>
  );
}
