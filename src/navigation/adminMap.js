import { CataloguesScreen } from '../screens/admin/catalogue/CataloguesScreen';
import { OutletScreen } from '../screens/admin/catalogue/OutletScreen';
import { ProductScreen } from '../screens/admin/catalogue/ProductScreen';
import { AcceptScreen } from '../screens/admin/links/AcceptScreen';
import { InviteScreen } from '../screens/admin/links/InviteScreen';
import { LinkScreen } from '../screens/admin/links/LinkScreen';
import { TermsScreen } from '../screens/admin/links/TermsScreen';
import { SettingsScreen } from '../screens/admin/SettingsScreen';
import { InviteUsersScreen } from '../screens/admin/users/InviteUsersScreen';
import { UserScreen } from '../screens/admin/users/UserScreen';
import { UsersScreen } from '../screens/admin/users/UsersScreen';
import { CompanyScreen } from '../screens/company/CompanyScreen';
import { ImportScreen } from '../screens/import/ImportScreen';

export const adminMap = {
  tabs: [{ name: 'Settings', path: 'settings', icon: 'settings', component: SettingsScreen }],
  screens: [
    { name: 'Users', path: 'settings/users', tab: 'Settings', component: UsersScreen },
    { name: 'InviteUsers', path: 'settings/users/new', tab: 'Settings', component: InviteUsersScreen },
    { name: 'User', path: 'settings/users/:id', tab: 'Settings', component: UserScreen },
    { name: 'Catalogues', path: 'settings/catalogues', tab: 'Settings', component: CataloguesScreen },
    { name: 'NewProduct', path: 'settings/products/new', tab: 'Settings', component: ProductScreen },
    { name: 'Product', path: 'settings/products/:id', tab: 'Settings', component: ProductScreen },
    { name: 'NewOutlet', path: 'settings/outlets/new', tab: 'Settings', component: OutletScreen },
    { name: 'Outlet', path: 'settings/outlets/:id', tab: 'Settings', component: OutletScreen },
    { name: 'Import', path: 'settings/import/:kind(products|outlets)', tab: 'Settings', component: ImportScreen },
    { name: 'Company', path: 'settings/company', tab: 'Settings', component: CompanyScreen },
    { name: 'InviteToLink', path: 'settings/links/new', tab: 'Settings', component: InviteScreen },
    { name: 'AcceptLink', path: 'settings/invitations/:id', tab: 'Settings', component: AcceptScreen },
    { name: 'Link', path: 'settings/links/:id', tab: 'Settings', component: LinkScreen },
    { name: 'LinkTerms', path: 'settings/links/:id/:part', tab: 'Settings', component: TermsScreen },
  ],
};
