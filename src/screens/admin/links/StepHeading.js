import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/Column';
import { Text } from '../../../components/Text';
import { useFocusWhen } from '../../../hooks/useFocusWhen';

/** A step's question. If `focused`, the keyboard starts from here, and not from the button that would pass the step by. */
export function StepHeading({ step, focused }) {
  const { t } = useTranslation();
  const heading = useFocusWhen(focused);
  return (
    <Column gap="xs">
      <Text ref={heading} variant="section" heading={2} tabIndex={-1}>
        {t(`links.${step}.heading`)}
      </Text>
      <Text variant="small" color="secondary">
        {t(`links.${step}.help`)}
      </Text>
    </Column>
  );
}
