import { useNavigation } from '@react-navigation/native';
import { useLinkAction } from '../../../hooks/useLinks';
import { INVITATION_ROWS, ManageSection } from '../ManageSection';

const { resend, withdraw, clear } = INVITATION_ROWS;
const end = { texts: 'links.end', icon: 'unlink-outline', tone: 'danger', action: 'end', leaves: true };

export function LinkActions({ link: { id, name, side, state } }) {
  const { navigate, goBack } = useNavigation();
  const again = (texts, params) => ({
    texts,
    icon: 'paper-plane-outline',
    onPress: () => navigate('InviteToLink', params),
  });
  const rows = {
    invited: [resend, withdraw],
    active: [end],
    // Until it is accepted, an invitation's name is its address.
    declined: [again('links.askAgain', { email: name }), clear],
    ended: [again('links.again')],
  }[state];
  return <ManageSection rows={rows} words={{ name, context: side }} write={useLinkAction(id)} onGone={goBack} />;
}
