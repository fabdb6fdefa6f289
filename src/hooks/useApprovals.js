import { useTranslation } from 'react-i18next';
import { orderNumber } from '../../domain/approvals';
import { sum } from '../../domain/lists';
import { useFeedback } from '../context/FeedbackContext';
import { formatMoney } from '../utils/format';
import { noSoonerThan } from '../utils/noSoonerThan';
import { useCompanyPrompt } from './useCompanyPrompt';
import { useDownload } from './useDownload';
import { usePagedRead } from './usePagedRead';
import { useRead } from './useRead';
import { useWrite } from './useWrite';

const POLLING = { refetchInterval: 30_000 };
const DECIDING = { inline: true, contested: true };
const DOUBLE_TAP_MS = 350;

export const useApprovalsOverview = () => useRead('/approvals', {}, POLLING);

export const useQueue = (filters) => usePagedRead('/approvals/orders', filters, POLLING);

export const usePastOrders = (filters) => usePagedRead('/approvals/orders', { ...filters, view: 'past' });

export const usePastOrdersExport = () => useDownload('/approvals/export');

export const useApproval = (id, agentId) =>
  useRead(`/approvals/orders/${encodeURIComponent(id)}`, { agentId }, { enabled: Boolean(id) });

// The next order's button comes up under the finger, so a decision lasts at least as long as a double tap.
const decide = (api, id, verb, body) =>
  noSoonerThan(DOUBLE_TAP_MS, api.post(`/orders/${encodeURIComponent(id)}/${verb}`, body));

export const useRejection = () => useWrite((api, { id, ...body }) => decide(api, id, 'reject', body), DECIDING);

function useStep(send, onSuccess) {
  const onError = useCompanyPrompt();
  const { mutate, isPending } = useWrite(send, DECIDING);
  return { busy: isPending, take: (input) => mutate(input, { onError, onSuccess }) };
}

/** Takes one order a step on, from submitted to approved or from approved to delivered, and then calls `onDone`. */
export function useNextStep(order, onDone) {
  const { t } = useTranslation();
  const { toast } = useFeedback();

  async function send(api, { id, version, state, number, outlet }) {
    const approving = state === 'submitted';
    const reply = await decide(api, id, approving ? 'approve' : 'deliver', { version });
    const names = { outlet, number: orderNumber(number ?? reply.number) };
    toast(t(approving ? 'approvals.done.approved' : 'approvals.done.delivered', names));
  }
  const { busy, take } = useStep(send, onDone);
  return { busy, onPress: () => take(order) };
}

export const totalOf = (orders) => sum(orders.map((order) => order.total));

const STEPS_FOR_MANY = {
  waiting: {
    ask(t, orders, total) {
      const count = orders.filter((order) => order.warnings.length > 0).length;
      const warned = count > 0 ? `${t('approvals.confirm.warned', { count })} ` : '';
      return {
        icon: 'checkmark-done-outline',
        title: t('approvals.confirm.approve', { count: orders.length }),
        message: warned + t('approvals.confirm.approveMessage', { total }),
        confirmLabel: t('approvals.actions.approve'),
      };
    },
    path: '/orders/approve',
    tell(t, orders, { approvedIds, passedOver }) {
      const left = passedOver.length > 0 ? ` ${t('approvals.done.passedOver', { count: passedOver.length })}` : '';
      return t('approvals.done.approvedMany', { count: approvedIds.length }) + left;
    },
  },
  toDeliver: {
    ask: (t, orders, total) => ({
      icon: 'cube-outline',
      title: t('approvals.confirm.deliver', { count: orders.length }),
      message: t('approvals.confirm.deliverMessage', { total }),
      confirmLabel: t('approvals.actions.deliver'),
    }),
    path: '/orders/deliver',
    tell: (t, orders) => t('approvals.done.deliveredMany', { count: orders.length }),
  },
};

/** Takes many orders of a queue a step on, once their count and total are confirmed. */
export function useNextStepForMany(view, orders, currency, onDone) {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();
  const { ask, path, tell } = STEPS_FOR_MANY[view];

  async function send(api, chosen) {
    const body = { ids: chosen.map(({ id }) => id), versions: chosen.map(({ version }) => version) };
    toast(tell(t, chosen, await api.post(path, body)));
  }
  const { busy, take } = useStep(send, onDone);

  async function onPress() {
    const question = ask(t, orders, formatMoney(totalOf(orders), currency));
    if (await confirm(question)) take(orders);
  }
  return { busy, onPress };
}
