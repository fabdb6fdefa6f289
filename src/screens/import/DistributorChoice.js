import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DistributorSelect } from '../../components/DistributorSelect';
import { useOutletChoices } from '../../hooks/useCatalogue';

/** Whose outlets a supplier's file holds, where it has no column to say so. */
export function DistributorChoice({ flow: { choices, reread } }) {
  const { t } = useTranslation();
  const distributors = useOutletChoices().data?.distributors ?? [];
  const { distributorId = null } = reread.isPending ? reread.variables : choices;
  return (
    <Card>
      <DistributorSelect
        label={t('importing.whoseOutlets')}
        distributors={distributors}
        value={distributorId}
        onChange={(id) => !reread.isPending && reread.mutate({ distributorId: id })}
      />
    </Card>
  );
}
