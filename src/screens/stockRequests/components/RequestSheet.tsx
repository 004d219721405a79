import {joinDetails, useSchemaForm} from '@seamlane/client';
import {useStockText} from '@seamlane/client/stock';
import {
  getRequestTotal,
  holdAcceptanceSchema,
  suggestHoldUntil,
  type StockRequest,
} from '@seamlane/contract/stock-requests';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {DateField} from '../../../components/form/DateField';
import {FormSheet} from '../../../components/form/FormSheet';
import {useToday} from '../../../hooks/useServerTime';
import {CountSheet} from '../../stock/components/CountSheet';
import {useSendAnswer} from '../useSendAnswer';
import {ShareLinkSheet} from './ShareLinkSheet';

export type RequestSheetKind = 'changed' | 'out' | 'accept' | 'decline' | 'link';

interface AnswerSheetProps {
  request: StockRequest;
  subtitle: string;
  onClose: () => void;
}

function ChangedSheet({request, ...sheetProps}: AnswerSheetProps) {
  const {t} = useTranslation('stockRequests');
  const {sendAnswer} = useSendAnswer(request.id);
  return (
    <CountSheet
      {...sheetProps}
      title={t('action.changed')}
      submitLabel={t('sendAnswer')}
      variants={request.lines.flatMap(line =>
        line.variantId ? {...line, id: line.variantId} : [],
      )}
      onSubmit={counts =>
        sendAnswer(counts.length > 0 ? {answer: 'changed', counts} : {answer: 'same'})
      }
    />
  );
}

function AcceptHoldSheet({request, ...sheetProps}: AnswerSheetProps) {
  const {t} = useTranslation('stockRequests');
  const today = useToday();
  const {formatUnits} = useStockText();
  const {sendAnswer} = useSendAnswer(request.id);
  const form = useSchemaForm(holdAcceptanceSchema, {
    answer: 'accept',
    holdUntil: suggestHoldUntil(today),
  });
  return (
    <FormSheet
      {...sheetProps}
      form={form}
      icon="lock-clock"
      title={t('holdTitle', {amount: formatUnits(getRequestTotal(request), request.item.unit)})}
      submitLabel={t('acceptHold')}
      onSubmit={sendAnswer}>
      <DateField
        control={form.control}
        name="holdUntil"
        label={t('holdUntil')}
        hint={t('holdUntilHint')}
        minimumDate={today}
      />
    </FormSheet>
  );
}

function ConfirmAnswerSheet({
  request,
  answer,
  ...sheetProps
}: AnswerSheetProps & {answer: 'out' | 'decline'}) {
  const {t} = useTranslation('stockRequests');
  const {sendAnswer} = useSendAnswer(request.id);
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t(`${answer}.title`)}
      message={t(`${answer}.message`)}
      confirmLabel={t(`${answer}.confirm`)}
      onConfirm={() => sendAnswer({answer})}
    />
  );
}

export function RequestSheet({
  kind,
  request,
  onClose,
}: Omit<AnswerSheetProps, 'subtitle'> & {kind: RequestSheetKind}) {
  const props = {
    request,
    onClose,
    subtitle: joinDetails(request.item.styleNumber, request.item.name),
  };
  switch (kind) {
    case 'changed':
      return <ChangedSheet {...props} />;
    case 'accept':
      return <AcceptHoldSheet {...props} />;
    case 'out':
    case 'decline':
      return <ConfirmAnswerSheet {...props} answer={kind} />;
    case 'link':
      return <ShareLinkSheet {...props} />;
  }
}
