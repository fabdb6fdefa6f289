import { useTranslation } from 'react-i18next';
import { hasMeasure } from '../../../../domain/plans';
import { Notice } from '../../../components/Notice';

const NAMED_SKUS = 5;

/** What the figures shown leave out or rest on. */
export function PlanNotes({ skus, view: { page, measure, stockColumn } }) {
  const { t } = useTranslation();

  function about(note, concerned) {
    const named = concerned
      .slice(0, NAMED_SKUS)
      .map(({ sku }) => sku)
      .join(', ');
    const more = concerned.length - NAMED_SKUS;
    const list = more > 0 ? t('plans.notes.andMore', { skus: named, count: more }) : named;
    return concerned.length > 0 && t(note, { skus: list, count: concerned.length });
  }

  const notes = [
    about(
      'plans.notes.noCaseSize',
      skus.filter((sku) => !hasMeasure(sku, measure)),
    ),
    stockColumn &&
      about(
        'plans.notes.carried',
        skus.filter((sku) => sku.stockCarriedFrom),
      ),
    page.isPast && skus.some(({ cells }) => cells.some((cell) => cell.incomplete)) && t('plans.notes.incomplete'),
  ];
  return notes.filter(Boolean).map((note) => <Notice key={note} message={note} />);
}
