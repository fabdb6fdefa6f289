import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/RowCard';
import { Section } from '../../components/Section';
import { useFeedback } from '../../context/FeedbackContext';

/** What can be done with a sent invitation, to join or to link. */
export const INVITATION_ROWS = {
  resend: { texts: 'links.resend', icon: 'paper-plane-outline', action: 'resend' },
  withdraw: { texts: 'links.withdraw', icon: 'close-circle-outline', tone: 'danger', action: 'withdraw', leaves: true },
  clear: { texts: 'links.clear', icon: 'trash-outline', tone: 'neutral', action: 'withdraw', leaves: true },
};

/**
 * Rows that each hand their `action` to the mutation `write`, after a question if their tone is danger, or that have
 * an `onPress` of their own. `words` fill in their `texts`, a `warning` joins the question,
 * and `onGone` follows a row that `leaves`.
 */
export function ManageSection({ rows, words, warning, write, onGone }) {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();
  const text = (row, part) => t(`${row.texts}.${part}`, words);

  async function act(row) {
    const { icon, tone, action, leaves } = row;
    if (write.isPending) return;
    if (tone === 'danger') {
      const question = { title: text(row, 'title'), message: text(row, 'message'), confirmLabel: text(row, 'confirm') };
      if (!(await confirm({ ...question, icon, tone, children: warning }))) return;
    }
    write.mutate(action, {
      onSuccess() {
        toast(text(row, 'done'));
        if (leaves) onGone();
      },
    });
  }

  return (
    <Section title={t('links.manage')}>
      {rows.map((row) => (
        <RowCard
          key={row.texts}
          icon={row.icon}
          tone={row.tone}
          title={text(row, 'action')}
          detail={text(row, 'detail')}
          onPress={row.onPress ?? (() => act(row))}
        />
      ))}
    </Section>
  );
}
