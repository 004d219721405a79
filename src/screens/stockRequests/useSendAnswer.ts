import type {StockAnswer} from '@seamlane/contract/stock-requests';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/Toast';
import {useAnswerStockRequestMutation} from '../../services/stockApi';

/** `sendAnswer` shows a toast on success and rejects on failure. */
export function useSendAnswer(requestId: string) {
  const {t} = useTranslation('stockRequests');
  const [answerRequest, {isLoading, isSuccess}] = useAnswerStockRequestMutation();

  async function sendAnswer(answer: StockAnswer) {
    await answerRequest({params: {requestId}, body: answer}).unwrap();
    showToast('success', t('answerSent'));
  }

  return {sendAnswer, hasAnswered: isLoading || isSuccess};
}
