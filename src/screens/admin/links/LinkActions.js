import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../../components/RowCard';
import { Section } from '../../../components/Section';
import { useFeedback } from '../../../context/FeedbackContext';
import { useLinkAction } from '../../../hooks/useLinks';

const ROWS = {
  resend: { icon: 'paper-plane-outline', action: 'resend' },
  withdraw: { icon: 'close-circle-outline', tone: 'danger', action: 'withdraw', leaves: true },
  end: { icon: 'unlink-outline', tone: 'danger', action: 'end', leaves: true },
  again: { icon: 'paper-plane-outline' },
  clear: { icon: 'trash-outline', tone: 'neutral', action: 'withdraw', leaves: true },
};
const ROWS_BY_STATE = {
  invited: ['resend', 'withdraw'],
  active: ['end'],
  declined: ['again', 'clear'],
  ended: ['again'],
};

export function LinkActions({ link: { id, name, side, state } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm, toast } = useFeedback();
  const write = useLinkAction(id);
  const text = (row, part) => t(`links.${row}.${part}`, { name, context: side });

  async function act(row) {
    const { icon, tone, action, leaves } = ROWS[row];
    if (write.isPending) return;
    if (tone === 'danger') {
      const question = { title: text(row, 'title'), message: text(row, 'message'), confirmLabel: text(row, 'confirm') };
      if (!(await confirm({ ...question, icon, tone }))) return;
    }
    write.mutate(action, {
      onSuccess() {
        toast(text(row, 'done'));
        if (leaves) navigation.goBack();
      },
    });
  }

  return (
    <Section title={t('links.manage')}>
      {ROWS_BY_STATE[state].map((row) => (
        <RowCard
          key={row}
          icon={ROWS[row].icon}
          tone={ROWS[row].tone}
          title={text(row, 'action')}
          detail={text(row, 'detail')}
          onPress={() => (ROWS[row].action ? act(row) : navigation.navigate('InviteToLink'))}
        />
      ))}
    </Section>
  );
}
