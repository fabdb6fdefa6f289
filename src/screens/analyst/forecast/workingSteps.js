import { formatMonthName, formatNumber, formatPercent, formatSigned } from '../../../utils/format';

const exact = (qty) => formatNumber(qty, 1);
const signedPercent = (change) => formatSigned(change * 100, formatPercent);
const sentences = (...parts) => parts.filter(Boolean).join(' ');

function changeStep(t, { changes, average, applied }) {
  const counted = changes.filter(({ change }) => change !== null);
  if (counted.length === 0) return t('forecast.working.noChanges');
  return sentences(
    t('forecast.working.changes', {
      changes: counted.map(({ change }) => signedPercent(change)).join(', '),
      average: signedPercent(average),
    }),
    applied !== average && t('forecast.working.held', { applied: signedPercent(applied) }),
    counted.length < changes.length && t('forecast.working.skipped'),
  );
}

/** As many decimals of the change as someone with a calculator needs to get the same figures. */
function decimalsOf({ applied, steps }) {
  const agrees = (decimals) => {
    const factor = 1 + Number((applied * 100).toFixed(decimals)) / 100;
    return steps.every(({ mean, qty }) => Math.round(mean * factor) === Math.round(qty));
  };
  return [1, 2, 3].find(agrees) ?? 4;
}

function standard(t, { working, forecast }) {
  const { applied } = working;
  const steps = working.steps.slice(0, forecast.length);
  const firstBelowZero = steps.find(({ qty }) => qty < 0)?.month;
  const [next, ...later] = steps.map(({ month, mean, qty }) =>
    sentences(
      t('forecast.working.result', {
        mean: exact(mean),
        sign: applied < 0 ? '−' : '+',
        change: formatPercent(Math.abs(applied) * 100, decimalsOf({ applied, steps })),
        qty: formatNumber(qty),
        month: formatMonthName(month, 'long'),
      }),
      month === firstBelowZero && t('forecast.working.belowZero'),
    ),
  );
  const [first, second, third] = steps[0].from.map(exact);
  return [
    t('forecast.working.mean', { first, second, third, mean: exact(steps[0].mean) }),
    changeStep(t, working),
    next,
    [t('forecast.working.later'), ...later].join('\n'),
  ];
}

function seasonal(t, { forecast: [{ month, computed }] }) {
  const figures = { qty: computed, month: formatMonthName(month, 'long') };
  return ['seasons', 'level', 'result', 'gaps'].map((step) => t(`forecast.seasonal.${step}`, figures));
}

/** The chosen method's working, as a few steps in words. */
export const workingSteps = (t, figures) => ({ standard, seasonal })[figures.method](t, figures);
