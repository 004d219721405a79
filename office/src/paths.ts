/** Every signed-in page. The router and the accessibility test both read this list. */
export const PAGE_PATHS = {
  attention: '/',
  orders: '/orders',
  newOrder: '/orders/new',
  order: '/orders/:orderId',
  editOrder: '/orders/:orderId/edit',
  techPack: '/orders/:orderId/tech-pack',
  stock: '/stock',
  stockItem: '/stock/:itemId',
  suppliers: '/suppliers',
  supplier: '/suppliers/:businessId',
  applications: '/applications',
  application: '/applications/:businessId',
  agreement: '/agreement',
  staff: '/staff',
  apiKeys: '/api-keys',
};

export type PageName = keyof typeof PAGE_PATHS;
