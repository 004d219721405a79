import {usePriceCard, type Fact, type PriceMessage} from '@seamlane/client/chat';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Column, Divider, Row} from '../../../components/Layout';
import {Pill} from '../../../components/Pill';
import {Text} from '../../../components/Text';
import {useChat} from '../chatContext';

export function FactRow({label, value}: Fact) {
  return (
    <Row wrap gap={4} justify="space-between">
      <Text variant="small" tone="neutral">
        {label}
      </Text>
      <Text variant="name">{value}</Text>
    </Row>
  );
}

function CardAction({message, isOpen}: {message: PriceMessage; isOpen: boolean}) {
  const {t} = useTranslation('quotes');
  const {openOverlay} = useChat();
  if (message.kind === 'price_request' && isOpen) {
    const openReplyForm = () => openOverlay({type: 'priceReply', ...message.payload});
    return <Button isCompact label={t('replyWithPrice')} onPress={openReplyForm} />;
  }
  if (message.kind === 'price_reply') {
    const openQuoteForm = () => openOverlay({type: 'quote', priceReply: message});
    return (
      <Button isCompact variant="secondary" label={t('convertToQuote')} onPress={openQuoteForm} />
    );
  }
  return null;
}

/** The card of a quote, a price request or a price reply. */
export function PriceCard({message}: {message: PriceMessage}) {
  const {t} = useTranslation('quotes');
  const {pricing, canQuote} = useChat();
  const {status, price, facts, rejectReason, isOpen} = usePriceCard(message, pricing);

  return (
    <Card style={styles.card}>
      <Row wrap justify="space-between" style={styles.header}>
        <Row gap={6}>
          <Icon
            name={message.kind === 'quote' ? 'receipt-text-outline' : 'tag-outline'}
            size={16}
            tone="primary"
          />
          <Text variant="label" tone="primary">
            {t(`title.${message.kind}`)}
          </Text>
        </Row>
        {status && <Pill {...status} />}
      </Row>
      {price && (
        <Column gap={2}>
          <Row wrap gap={6} align="baseline">
            <Text
              variant="section"
              tone={price.isVoid ? 'muted' : 'text'}
              style={price.isVoid && styles.voidPrice}>
              {price.amount}
            </Text>
            <Text variant="small" tone="muted">
              {price.basis}
            </Text>
          </Row>
          {price.gap && (
            <Text variant="captionStrong" tone={price.gap.tone}>
              {price.gap.label}
            </Text>
          )}
        </Column>
      )}
      <Divider />
      <Column gap={4}>
        {facts.map(fact => (
          <FactRow key={fact.label} {...fact} />
        ))}
      </Column>
      {message.body !== '' && <Text variant="small">{message.body}</Text>}
      {rejectReason ? (
        <Banner tone="neutral" icon="comment-text-outline" message={rejectReason} />
      ) : null}
      {canQuote && <CardAction message={message} isOpen={isOpen} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {width: 300, maxWidth: '100%', borderRadius: 18, padding: 14, gap: 10},
  header: {minHeight: 24},
  voidPrice: {textDecorationLine: 'line-through'},
});
