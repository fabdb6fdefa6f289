import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/Text';
import { insetFor } from './Figure';

export function FigureTitle({ name, align = 'right' }) {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="secondary" align={align} bold style={insetFor(name)}>
      {t(`plans.figures.${name}`)}
    </Text>
  );
}
