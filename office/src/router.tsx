import {mapValues} from 'es-toolkit';
import type {ComponentType} from 'react';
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
import {StockItemPage} from './pages/stock/StockItemPage';
import {StockPage} from './pages/stock/StockPage';
import {SupplierPage} from './pages/suppliers/SupplierPage';
import {SuppliersPage} from './pages/suppliers/SuppliersPage';
import {TechPackPage} from './pages/techPack/TechPackPage';
import {PAGE_PATHS, type PageName} from './paths';

const PAGES: Record<PageName, ComponentType> = {
  attention: AttentionPage,
  orders: OrdersPage,
  newOrder: NewOrderPage,
  order: OrderPage,
  editOrder: EditOrderPage,
  techPack: TechPackPage,
  stock: StockPage,
  stockItem: StockItemPage,
  suppliers: SuppliersPage,
  supplier: SupplierPage,
  applications: ApplicationsPage,
  application: ApplicationPage,
  agreement: AgreementPage,
  staff: StaffPage,
  apiKeys: ApiKeysPage,
};

const pageRoutes = Object.values(
  mapValues(PAGES, (Component, name) => ({path: PAGE_PATHS[name], Component})),
);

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
      children: [...pageRoutes, {path: '*', element: <Navigate to="/" replace />}],
    },
  ],
  {basename: '/office'},
);
