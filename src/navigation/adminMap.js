import { AcceptScreen } from '../screens/admin/links/AcceptScreen';
import { InviteScreen } from '../screens/admin/links/InviteScreen';
import { LinkScreen } from '../screens/admin/links/LinkScreen';
import { TermsScreen } from '../screens/admin/links/TermsScreen';
import { SettingsScreen } from '../screens/admin/SettingsScreen';

export const adminMap = {
  tabs: [{ name: 'Settings', path: 'settings', icon: 'settings', component: SettingsScreen }],
  screens: [
    { name: 'InviteToLink', path: 'settings/links/new', tab: 'Settings', component: InviteScreen },
    { name: 'AcceptLink', path: 'settings/invitations/:id', tab: 'Settings', component: AcceptScreen },
    { name: 'Link', path: 'settings/links/:id', tab: 'Settings', component: LinkScreen },
    { name: 'LinkTerms', path: 'settings/links/:id/:part', tab: 'Settings', component: TermsScreen },
  ],
};
