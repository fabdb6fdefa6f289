import { OrderBuilderScreen } from '../screens/agent/orders/OrderBuilderScreen';
import { OrderScreen } from '../screens/agent/orders/OrderScreen';
import { OrdersScreen } from '../screens/agent/orders/OrdersScreen';
import { OutletFormScreen } from '../screens/agent/outlets/OutletFormScreen';
import { OutletScreen } from '../screens/agent/outlets/OutletScreen';
import { OutletsScreen } from '../screens/agent/outlets/OutletsScreen';
import { PhotoReportScreen } from '../screens/agent/photos/PhotoReportScreen';
import { PendingCount } from '../screens/agent/sync/PendingCount';
import { SyncScreen } from '../screens/agent/sync/SyncScreen';
import { TodayScreen } from '../screens/agent/today/TodayScreen';
import { VisitScreen } from '../screens/agent/visit/VisitScreen';

export const agentMap = {
  tabs: [
    { name: 'Today', path: 'today', icon: 'today', component: TodayScreen },
    { name: 'Outlets', path: 'outlets', icon: 'storefront', component: OutletsScreen },
    { name: 'Orders', path: 'orders', icon: 'receipt', component: OrdersScreen },
    { name: 'Sync', path: 'sync', icon: 'sync-circle', component: SyncScreen, Count: PendingCount },
  ],
  screens: [
    { name: 'Visit', path: 'visit/:outletId', tab: 'Today', component: VisitScreen },
    { name: 'NewOutlet', path: 'outlets/new', tab: 'Outlets', component: OutletFormScreen },
    { name: 'Outlet', path: 'outlets/:id', tab: 'Outlets', component: OutletScreen },
    { name: 'EditOutlet', path: 'outlets/:id/edit', tab: 'Outlets', component: OutletFormScreen },
    { name: 'OrderBuilder', path: 'visits/:visitId/orders/:id', tab: 'Orders', component: OrderBuilderScreen },
    { name: 'PhotoReport', path: 'visits/:visitId/photos', tab: 'Today', component: PhotoReportScreen },
    { name: 'Order', path: 'orders/:id', tab: 'Orders', component: OrderScreen },
  ],
};
