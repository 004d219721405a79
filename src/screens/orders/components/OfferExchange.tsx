import {useLanguage} from '@seamlane/client';
import {formatTimestamp} from '@seamlane/contract';
import type {ExchangeEntry} from '@seamlane/contract/orders';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Column, Row} from '../../../components/Layout';
import {SectionTitle} from '../../../components/SectionTitle';
import {Text} from '../../../components/Text';

export function OfferExchange({entries}: {entries: ExchangeEntry[]}) {
  const {t} = useTranslation('orders');
  const language = useLanguage();
  return (
    <>
      <SectionTitle title={t('exchange')} />
      <Card>
        {entries.map(({seq, kind, text, createdAt}) => (
          <Column key={seq} gap={2}>
            <Row wrap gap={4} justify="space-between">
              <Text variant="captionStrong" tone={kind === 'question' ? 'warning' : 'primary'}>
                {t(`exchange.${kind}`)}
              </Text>
              <Text variant="caption" tone="muted">
                {formatTimestamp(createdAt, language)}
              </Text>
            </Row>
            <Text selectable>{text}</Text>
          </Column>
        ))}
      </Card>
    </>
  );
}
