import {Screen} from '../layout/Screen';

export function OfferDetailScreen() {
  return <Screen title="OfferDetail" />;
}
