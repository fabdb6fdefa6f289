import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import { useLayout } from '../../../hooks/useLayout';

/** The button under a list that acts on what is ticked. Only on a phone does it take the whole width. */
export function ListAction(props) {
  const { isPhone } = useLayout();
  return (
    <Column align={isPhone ? 'stretch' : 'flex-end'}>
      <Button {...props} />
    </Column>
  );
}
