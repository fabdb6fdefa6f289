import { useTranslation } from 'react-i18next';
import { Column } from './Column';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

export function WizardProgress({ step, steps }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <ProgressBar value={step / steps} height={4} />
      <Text variant="caption" color="secondary" align="center">
        {t('wizard.step', { step, steps })}
      </Text>
    </Column>
  );
}
