import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { linkTerms } from '../../../../domain/schemas/links';
import { Button } from '../../../components/Button';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { WizardProgress } from '../../../components/WizardProgress';
import { useFeedback } from '../../../context/FeedbackContext';
import { useLeaveWhenSaved } from '../../../hooks/useLeaveWhenSaved';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { StepHeading } from './StepHeading';
import { hasNothingToAsk, STEPS } from './steps';

/** Leads through `steps` of a link's terms, hands them to the mutation `write`, and then calls `onSaved(terms)`. */
export function TermsForm({ title, choices, steps, email = '', schema = linkTerms, submitLabel, write, onSaved }) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const form = useSchemaForm(schema, { email, ...choices.terms });
  const [position, setPosition] = useState(0);
  const step = steps[position];
  const isLast = position === steps.length - 1;
  const { Fields, list, question } = STEPS[step];
  const isEmptyList = list && hasNothingToAsk(step, choices);
  const addressee = choices.partner ?? (position > 0 && form.getValues('email'));

  useLeaveWhenSaved(form, write, onSaved);

  const goOn = form.handleSubmit(async (terms) => {
    const asked = question?.(t, terms, choices);
    if (asked && !(await confirm(asked))) return;
    if (isLast) write.mutate({ ...terms, seen: form.formState.defaultValues });
    else setPosition(position + 1);
  });

  function goBack() {
    write.reset();
    setPosition(position - 1);
  }

  const footer = (
    <>
      <ErrorNotice error={write.error} />
      <Row gap="md">
        {position > 0 && (
          <Button variant="secondary" label={t('links.previous')} disabled={write.isPending} onPress={goBack} />
        )}
        <Button
          label={isLast ? submitLabel : t('actions.continue')}
          busy={write.isPending}
          onPress={goOn}
          style={styles.main}
        />
      </Row>
    </>
  );

  return (
    <Screen back title={title} subtitle={addressee} width="form" scroll={!list} footer={footer}>
      {steps.length > 1 && <WizardProgress step={position + 1} steps={steps.length} />}
      {!isEmptyList && <StepHeading key={step} step={step} focused={position > 0} />}
      <Fields form={form} choices={choices} onDone={goOn} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1 },
});
