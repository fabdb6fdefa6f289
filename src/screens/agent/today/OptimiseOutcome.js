import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { formatMetres } from '../../../utils/format';

export function OptimiseOutcome({ changed, beforeM, afterM, onUndo }) {
  const { t } = useTranslation();
  const [before, after] = [beforeM, afterM].map((metres) => formatMetres(metres));
  if (!changed) return <Notice tone="success" message={t('today.optimise.same', { after })} />;

  const shorter = beforeM - afterM >= 1;
  return (
    <Notice
      tone={shorter ? 'success' : 'warning'}
      message={t(shorter ? 'today.optimise.shorter' : 'today.optimise.longer', { before, after })}
      action={{ label: t('actions.undo'), onPress: onUndo }}
    />
  );
}
