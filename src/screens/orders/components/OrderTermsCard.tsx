import {joinDetails} from '@seamlane/client';
import {useOrderFormat} from '@seamlane/client/orders';
import {isOfferLive} from '@seamlane/contract';
import type {ThreadDetail} from '@seamlane/contract/orders';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {PhotoStrip} from '../../../components/files/PhotoStrip';
import {Column, Divider, Row} from '../../../components/Layout';
import {Pill} from '../../../components/Pill';
import {Text} from '../../../components/Text';

export function OrderTermsCard({thread}: {thread: ThreadDetail}) {
  const {t} = useTranslation(['orders', 'labels']);
  const {listTerms} = useOrderFormat();
  return (
    <Card>
      <Row gap={14}>
        {thread.picture && <PhotoStrip photos={[thread.picture]} size={104} />}
        <Column flex={1} gap={6} align="flex-start">
          <Pill tone="primary" label={t(`labels:orderKind.${thread.kind}`)} />
          <Text role="heading" aria-level={2} variant="heading" selectable>
            {thread.title}
          </Text>
          <Text variant="small" tone="muted">
            {joinDetails(
              t(`labels:category.${thread.category}`),
              t(`labels:workMode.${thread.workMode}`),
            )}
          </Text>
        </Column>
      </Row>
      <Divider />
      <Row wrap gap={12} align="flex-start">
        {listTerms(thread).map(({label, value}) => (
          <Column key={label} gap={2} style={styles.term}>
            <Text variant="label" tone="muted">
              {label}
            </Text>
            <Text variant="strong">{value}</Text>
          </Column>
        ))}
      </Row>
      {isOfferLive(thread.offerState) && !thread.agreedPrice && (
        <Text variant="caption" tone="muted">
          {t(`priceHint.${thread.kind}`)}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({term: {flexBasis: '45%', flexGrow: 1}});
