import { useNavigation } from '@react-navigation/native';
import { useLinkAction } from '../../../hooks/useLinks';
import { INVITATION_ROWS, ManageSection } from '../ManageSection';

const { resend, withdraw, clear } = INVITATION_ROWS;
const end = { texts: 'links.end', icon: 'unlink-outline', tone: 'danger', action: 'end', leaves: true };

export function LinkActions({ link: { id, name, side, state, invitedEmail } }) {
  const { navigate, goBack } = useNavigation();
  const again = (texts) => ({
    texts,
    icon: 'paper-plane-outline',
    onPress: () => navigate('InviteToLink', invitedEmail ? { email: invitedEmail } : undefined),
  });
  const rows = {
    invited: [resend, withdraw],
    active: [end],
    declined: [again('links.askAgain'), clear],
    ended: [again('links.again')],
  }[state];
  return <ManageSection rows={rows} words={{ name, context: side }} write={useLinkAction(id)} onGone={goBack} />;
}
