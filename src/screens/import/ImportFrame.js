import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { StepScreen } from '../../components/import/StepScreen';

export function ImportFrame({ flow: { kind, reading, apply, startOver }, step, width = 'reading', footer, children }) {
  const { t } = useTranslation();
  const isUnderWay = step !== 'file';
  return (
    <StepScreen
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
      {...{ step, width, footer }}
    >
      {children}
    </StepScreen>
  );
}
