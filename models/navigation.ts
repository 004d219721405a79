import type {ScreenName} from '@seamlane/contract';

export type OrderTab = 'chat' | 'steps' | 'tech-pack';

interface DeclaredParams {
  OfferDetail: {threadId: string};
  OrderDetail: {threadId: string; tab: OrderTab};
  StockItem: {itemId: string};
  EditStockItem: {itemId: string};
  TeamMember: {memberId: string};
}

/** The route parameters of each screen. They match the placeholders in the contract's `APP_PATHS`. */
export type ScreenParams = {
  [Name in ScreenName]: Name extends keyof DeclaredParams ? DeclaredParams[Name] : undefined;
};

export interface ScreenProps<Name extends ScreenName> {
  route: {params: ScreenParams[Name]};
}
