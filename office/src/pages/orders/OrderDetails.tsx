import {Group, SimpleGrid, Table, Text} from '@mantine/core';
import {useOrderFormat} from '@seamlane/client/orders';
import {formatQuantity} from '@seamlane/contract';
import {
  buildBreakdownTable,
  type BreakdownEntry,
  type OfficeOrder,
} from '@seamlane/contract/orders';
import {sum} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {FilePreview} from '../../components/FilePreview';
import {Section} from '../../components/Page';

function QuantityRow({title, quantities}: {title: string; quantities: number[]}) {
  return (
    <Table.Tr>
      <Table.Th scope="row" fw="inherit">
        {title}
      </Table.Th>
      {quantities.map((quantity, index) => (
        <Table.Td key={index}>{formatQuantity(quantity)}</Table.Td>
      ))}
      <Table.Td fw={700}>{formatQuantity(sum(quantities))}</Table.Td>
    </Table.Tr>
  );
}

function BreakdownTable({breakdown}: {breakdown: BreakdownEntry[]}) {
  const {t} = useTranslation('orders');
  const {sizes, rows, sizeTotals} = buildBreakdownTable(breakdown);
  return (
    <Table.ScrollContainer minWidth={0} type="native" tabIndex={0}>
      <Table
        aria-label={t('breakdown')}
        fz="xs"
        ta="right"
        verticalSpacing={6}
        horizontalSpacing={4}
        tabularNums>
        <Table.Thead>
          <Table.Tr>
            <Table.Th>{t('colour')}</Table.Th>
            {sizes.map(size => (
              <Table.Th key={size} ta="right">
                {size}
              </Table.Th>
            ))}
            <Table.Th ta="right">{t('total')}</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map(({colour, quantities}) => (
            <QuantityRow key={colour} title={colour} quantities={quantities} />
          ))}
        </Table.Tbody>
        {rows.length > 1 && (
          <Table.Tfoot fw={700}>
            <QuantityRow title={t('total')} quantities={sizeTotals} />
          </Table.Tfoot>
        )}
      </Table>
    </Table.ScrollContainer>
  );
}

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
      <Group align="flex-start" wrap="nowrap">
        {order.picture && <FilePreview file={order.picture} size={96} />}
        <SimpleGrid component="dl" cols={2} spacing="xs" flex={1} m={0}>
          {facts.map(({label, value}) => (
            <div key={label}>
              <Text component="dt" size="xs" c="dimmed">
                {label}
              </Text>
              <Text component="dd" size="sm" fw={600}>
                {value}
              </Text>
            </div>
          ))}
        </SimpleGrid>
      </Group>
      {order.brief && (
        <Text size="sm" style={{whiteSpace: 'pre-wrap', overflowWrap: 'anywhere'}}>
          {order.brief}
        </Text>
      )}
      {order.breakdown.length > 0 && <BreakdownTable breakdown={order.breakdown} />}
    </Section>
  );
}
