import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { StepCount } from '../../components/import/StepCount';
import { Screen } from '../../components/Screen';

export function ImportFrame({ flow: { kind, reading, apply, startOver }, step, width = 'reading', footer, children }) {
  const { t } = useTranslation();
  const isUnderWay = step !== 'file';
  return (
    <Screen
      back
      title={t(`importing.kinds.${kind}.title`)}
      subtitle={isUnderWay && reading.fileName}
      actions={
        isUnderWay && (
          <Button
            small
            variant="quiet"
            label={t('importing.startOver')}
            disabled={apply.isPending}
            onPress={startOver}
          />
        )
      }
      {...{ width, footer }}
    >
      <StepCount step={step} />
      {children}
    </Screen>
  );
}
