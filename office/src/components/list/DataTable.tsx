import {Table, VisuallyHidden} from '@mantine/core';
import type {AriaAttributes, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import classes from './DataTable.module.css';

export interface Column<Row> {
  label: string;
  /** Replaces `label` in the header row, for a sort button or a checkbox. */
  header?: ReactNode;
  ariaSort?: AriaAttributes['aria-sort'];
  /** Columns without a width share what the others leave. */
  width?: number | string;
  align?: 'right';
  /** Left out where the table is too narrow for every column. */
  isOptional?: boolean;
  renderCell: (row: Row) => ReactNode;
}

interface DataTableProps<Row> {
  rows: Row[];
  /** The first column names the row. A link in it covers the whole row. */
  columns: Column<Row>[];
  actions?: Pick<Column<Row>, 'width' | 'renderCell'>;
  getRowKey: (row: Row) => string;
}

/** A list of records. At phone width each row becomes a block of labelled values. */
export function DataTable<Row>({rows, columns, actions, getRowKey}: DataTableProps<Row>) {
  const {t} = useTranslation();
  return (
    <div className={classes.container}>
      <Table className={classes.table} layout="fixed" verticalSpacing="xs">
        <Table.Thead>
          <Table.Tr>
            {columns.map(({label, header, ariaSort, width, align, isOptional}) => (
              <Table.Th
                key={label}
                aria-sort={ariaSort}
                w={width}
                mod={{align, optional: isOptional}}>
                {header ?? label}
              </Table.Th>
            ))}
            {actions && (
              <Table.Th w={actions.width}>
                <VisuallyHidden>{t('actions')}</VisuallyHidden>
              </Table.Th>
            )}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map(row => (
            <Table.Tr key={getRowKey(row)}>
              {columns.map(({label, align, isOptional, renderCell}) => (
                <Table.Td key={label} mod={{label, align, optional: isOptional}}>
                  {renderCell(row)}
                </Table.Td>
              ))}
              {actions && (
                <Table.Td className={classes.actions}>{actions.renderCell(row)}</Table.Td>
              )}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </div>
  );
}
