import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import { useLinkTerms } from '../../../hooks/useLinks';
import { TermsForm } from './TermsForm';

/** A TermsForm for the link or invitation `id`, once its choices have loaded. `stepsFor(choices)` names its steps. */
export function TermsWizard({ id, stepsFor, ...form }) {
  const terms = useLinkTerms(id);
  if (terms.data) return <TermsForm choices={terms.data} steps={stepsFor(terms.data)} {...form} />;
  return (
    <Screen back title={form.title} width="form">
      <Loaded query={terms} />
    </Screen>
  );
}
