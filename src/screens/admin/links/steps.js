import { EmailStep } from './EmailStep';
import { HandoverStep } from './HandoverStep';
import { MatchesStep } from './MatchesStep';
import { SharingStep } from './SharingStep';
import { SkusStep } from './SkusStep';

function skusQuestion(t, { productIds }, { terms, products, partner, isActive }) {
  const kept = new Set(productIds);
  const count = isActive ? terms.productIds.filter((id) => !kept.has(id)).length : 0;
  if (count > 0) {
    const message = t('links.skus.removeMessage', { name: partner });
    return {
      tone: 'danger',
      title: t('links.skus.removeTitle', { count }),
      message,
      confirmLabel: t('actions.remove'),
    };
  }
  if (kept.size > 0 || products.length === 0) return null;
  return {
    tone: 'warning',
    title: t('links.skus.noneTitle'),
    message: t('links.skus.noneMessage'),
    confirmLabel: t('actions.continue'),
  };
}

function matchesQuestion(t, { matches }) {
  const count = matches.filter(({ merge }) => !merge).length;
  if (count === 0) return null;
  return {
    tone: 'warning',
    title: t('links.matches.apartTitle', { count }),
    message: t('links.matches.apartMessage'),
    confirmLabel: t('links.matches.apart'),
  };
}

/** The parts of a link's terms. A `list` scrolls by itself; `question` gives what to confirm before going on. */
export const STEPS = {
  email: { Fields: EmailStep },
  skus: { Fields: SkusStep, list: true, question: skusQuestion },
  handover: { Fields: HandoverStep },
  matches: { Fields: MatchesStep, list: true, question: matchesQuestion },
  sharing: { Fields: SharingStep },
};

export function hasNothingToAsk(step, { products, fileDistributors, matches }) {
  return { skus: products, handover: fileDistributors, matches }[step]?.length === 0;
}

export const STEPS_BY_SIDE = { supplier: ['skus', 'handover'], distributor: ['matches', 'sharing'] };

/** The steps of linking for this side, without those that have nothing to ask. A supplier with no SKUs is told so. */
export const linkingSteps = (choices) =>
  STEPS_BY_SIDE[choices.side].filter((step) => step === 'skus' || !hasNothingToAsk(step, choices));
