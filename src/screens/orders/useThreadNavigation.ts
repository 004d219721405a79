import {useNavigation, type NavigationProp} from '@react-navigation/native';
import type {OrderTab, ScreenParams} from '../../../models/navigation';

/** A thread's two screens link to each other, so `pop` returns to one that is already in the stack. */
export function useThreadNavigation(threadId: string) {
  const navigation = useNavigation<NavigationProp<ScreenParams>>();
  return {
    openOffer: () => navigation.navigate('OfferDetail', {threadId}, {pop: true}),
    openTab: (tab: OrderTab) => navigation.navigate('OrderDetail', {threadId, tab}, {pop: true}),
  };
}
