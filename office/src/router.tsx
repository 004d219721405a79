import {createBrowserRouter, Navigate} from 'react-router';
import {useToken} from './api/token';
import {ErrorPage} from './layout/ErrorPage';
import {SignedInLayout} from './layout/SignedInLayout';
import {AgreementPage} from './pages/applications/AgreementPage';
import {ApplicationPage} from './pages/applications/ApplicationPage';
import {ApplicationsPage} from './pages/applications/ApplicationsPage';
import {AttentionPage} from './pages/attention/AttentionPage';
import {SignInPage} from './pages/auth/SignInPage';
import {ApiKeysPage} from './pages/integrations/ApiKeysPage';
import {EditOrderPage} from './pages/orders/EditOrderPage';
import {NewOrderPage} from './pages/orders/NewOrderPage';
import {OrderPage} from './pages/orders/OrderPage';
import {OrdersPage} from './pages/orders/OrdersPage';
import {StaffPage} from './pages/staff/StaffPage';
import {StockPage} from './pages/stock/StockPage';
import {StockItemPage} from './pages/stock/StockItemPage';
import {SupplierPage} from './pages/suppliers/SupplierPage';
import {SuppliersPage} from './pages/suppliers/SuppliersPage';
import {TechPackPage} from './pages/techPack/TechPackPage';

/** Sign in is shown at the requested URL, so a link opens its page afterwards. */
function Root() {
  const token = useToken();
  return token ? <SignedInLayout token={token} /> : <SignInPage />;
}

export const router = createBrowserRouter(
  [
    {
      Component: Root,
      ErrorBoundary: ErrorPage,
      children: [
        {index: true, Component: AttentionPage},
        {path: 'orders', Component: OrdersPage},
        {path: 'orders/new', Component: NewOrderPage},
        {path: 'orders/:orderId', Component: OrderPage},
        {path: 'orders/:orderId/edit', Component: EditOrderPage},
        {path: 'orders/:orderId/tech-pack', Component: TechPackPage},
        {path: 'stock', Component: StockPage},
        {path: 'stock/:itemId', Component: StockItemPage},
        {path: 'suppliers', Component: SuppliersPage},
        {path: 'suppliers/:businessId', Component: SupplierPage},
        {path: 'applications', Component: ApplicationsPage},
        {path: 'applications/:businessId', Component: ApplicationPage},
        {path: 'agreement', Component: AgreementPage},
        {path: 'staff', Component: StaffPage},
        {path: 'api-keys', Component: ApiKeysPage},
        {path: '*', element: <Navigate to="/" replace />},
      ],
    },
  ],
  {basename: '/office'},
);
