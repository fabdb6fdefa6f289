import { useOutletChoices } from '../../../hooks/useCatalogue';
import { OutletForm } from './OutletForm';
import { RecordScreen } from './RecordScreen';

export function OutletScreen() {
  const choices = useOutletChoices();
  return (
    <RecordScreen list="outlets" needs={choices}>
      {(loaded) => <OutletForm {...loaded} {...choices.data} />}
    </RecordScreen>
  );
}
