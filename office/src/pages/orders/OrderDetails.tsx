import {Group, SimpleGrid} from '@mantine/core';
import {useOrderFormat} from '@seamlane/client/orders';
import type {OfficeOrder} from '@seamlane/contract/orders';
import {useTranslation} from 'react-i18next';
import {FilePreview} from '../../components/FilePreview';
import {LabelledValue} from '../../components/LabelledValue';
import {MultilineText} from '../../components/MultilineText';
import {Section} from '../../components/Page';
import {BreakdownTable} from './BreakdownTable';

export function OrderDetails({order}: {order: OfficeOrder}) {
  const {t} = useTranslation(['orders', 'labels']);
  const facts = [
    ...useOrderFormat().listTerms(order),
    {label: t('kind'), value: t(`labels:orderKind.${order.kind}`)},
    {label: t('staffOwner'), value: order.staffOwner.name || t('labels:role.former_member')},
  ];
  return (
    <Section
      title={t('details')}
      description={`${t(`labels:category.${order.category}`)} · ${t(`labels:workMode.${order.workMode}`)}`}>
      <SimpleGrid minColWidth={112} spacing="xs">
        {facts.map(({label, value}) => (
          <LabelledValue key={label} label={label}>
            {value}
          </LabelledValue>
        ))}
      </SimpleGrid>
      {(order.picture !== null || order.brief !== '') && (
        <Group align="flex-start" gap="sm" wrap="nowrap">
          {order.picture && <FilePreview file={order.picture} />}
          <MultilineText>{order.brief}</MultilineText>
        </Group>
      )}
      {order.breakdown.length > 0 && <BreakdownTable breakdown={order.breakdown} />}
    </Section>
  );
}
