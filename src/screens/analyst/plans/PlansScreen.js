import { useTranslation } from 'react-i18next';
import { SaveStatus } from '../../../components/cells/SaveStatus';
import { EmptyState } from '../../../components/EmptyState';
import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import { useTroubles } from '../../../hooks/useCellEditor';
import { usePlanEditor, usePlanGrid } from '../../../hooks/usePlans';
import { ExportButton } from './ExportButton';
import { PlanBoard } from './PlanBoard';
import { PlanTroubles } from './PlanTroubles';

export function PlansScreen({ navigation }) {
  const { t } = useTranslation();
  const query = usePlanGrid();
  const editor = usePlanEditor();
  const troubles = useTroubles(editor);

  return (
    <Screen
      title={t('tabs.Plans')}
      scroll={false}
      actions={
        <>
          <SaveStatus editor={editor} />
          {query.data?.skus.length > 0 && <ExportButton grid={query.data} editor={editor} />}
        </>
      }
      footer={
        query.data && troubles.length > 0 && <PlanTroubles troubles={troubles} grid={query.data} editor={editor} />
      }
    >
      <Loaded query={query}>
        {(grid) =>
          grid.skus.length > 0 ? (
            <PlanBoard grid={grid} editor={editor} />
          ) : (
            <EmptyState
              icon="calendar-outline"
              title={t('plans.empty.title')}
              message={t('plans.empty.message')}
              action={{ label: t('plans.empty.action'), onPress: () => navigation.navigate('Upload') }}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
