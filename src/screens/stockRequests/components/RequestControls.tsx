import {useLanguage} from '@seamlane/client';
import {formatTimestamp} from '@seamlane/contract';
import {
  ANSWERS_BY_KIND,
  type StockAnswer,
  type StockRequest,
} from '@seamlane/contract/stock-requests';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, ButtonRow} from '../../../components/Button';
import {Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {useIsOnline} from '../../../context/connectivityContext';
import {useShowFailure} from '../../../hooks/useShowFailure';
import {useSendAnswer} from '../useSendAnswer';
import type {RequestSheetKind} from './RequestSheet';

const BUTTON_VARIANTS = {
  same: 'primary',
  changed: 'secondary',
  out: 'danger',
  accept: 'primary',
  decline: 'danger',
} as const;

interface RequestControlsProps {
  request: StockRequest;
  onOpenSheet: (kind: RequestSheetKind) => void;
}

export function RequestControls({request, onOpenSheet}: RequestControlsProps) {
  const {t} = useTranslation('stockRequests');
  const language = useLanguage();
  const showFailure = useShowFailure();
  const {sendAnswer, hasAnswered} = useSendAnswer(request.id);
  const isDisabled = !useIsOnline() || hasAnswered;

  function startAnswer(answer: StockAnswer['answer']) {
    if (answer === 'same') {
      sendAnswer({answer}).catch(showFailure);
    } else {
      onOpenSheet(answer);
    }
  }

  return (
    <>
      <ButtonRow>
        {ANSWERS_BY_KIND[request.kind].map(answer => (
          <Button
            key={answer}
            isCompact
            flex={1}
            variant={BUTTON_VARIANTS[answer]}
            label={t(`action.${answer}`)}
            disabled={isDisabled}
            onPress={() => startAnswer(answer)}
          />
        ))}
      </ButtonRow>
      <Row justify="space-between" style={styles.linkRow}>
        <Text variant="caption" tone="muted">
          {request.linkExpiresAt
            ? t('linkActive', {
                time: formatTimestamp(request.linkExpiresAt, language),
              })
            : t('askWarehouse')}
        </Text>
        <Button
          variant="link"
          icon="link-variant"
          label={t('shareLink')}
          disabled={isDisabled}
          onPress={() => onOpenSheet('link')}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({linkRow: {marginVertical: -8, marginRight: -12}});
