import {Table} from '@mantine/core';
import {formatQuantity} from '@seamlane/contract';
import {buildBreakdownTable, type BreakdownEntry} from '@seamlane/contract/orders';
import {sum} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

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

export function BreakdownTable({breakdown}: {breakdown: BreakdownEntry[]}) {
  const {t} = useTranslation('orders');
  const {sizes, rows, sizeTotals} = buildBreakdownTable(breakdown);
  return (
    <Table.ScrollContainer minWidth={0}>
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
