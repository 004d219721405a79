import {SimpleGrid, Table, TagsInput, TextInput} from '@mantine/core';
import {compareSizes, formatQuantity, quantitySchema} from '@seamlane/contract';
import {MAX_BREAKDOWN_COLOURS, MAX_BREAKDOWN_SIZES} from '@seamlane/contract/orders';
import {getVariantKey, indexVariants, listVariantAxes} from '@seamlane/contract/stock';
import {sumBy} from 'es-toolkit';
import {useState, type ClipboardEvent} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Section} from '../../components/Page';
import type {OrderFieldsProps, OrderFormValues} from './OrderForm';

type Entry = NonNullable<OrderFormValues['breakdown']>[number];
type Axes = ReturnType<typeof listVariantAxes>;

const TAG_SEPARATORS = [',', '，', '、', '\t', '\n'];

const sumQuantities = (entries: Entry[]) =>
  sumBy(entries, entry => quantitySchema.safeParse(entry.qty).data ?? 0);

/** Returns one row of cells per colour. Of two `entries` for the same cell, the later one wins. */
function buildGrid({colours, sizes}: Axes, entries: Entry[]): Entry[][] {
  const entriesByKey = indexVariants(entries);
  return colours.map(colour =>
    sizes.map(size => ({
      colour,
      size,
      qty: entriesByKey.get(getVariantKey({colour, size}))?.qty || 0,
    })),
  );
}

/** Maps tab-separated `text` onto the cells of `axes`, starting from the first. */
function parsePastedCells(text: string, {colours, sizes}: Axes): Entry[] {
  const lines = text
    .trimEnd()
    .split(/\r?\n/)
    .map(line => line.split('\t'));
  return colours.flatMap((colour, rowIndex) =>
    sizes.flatMap((size, columnIndex) => {
      const qty = lines[rowIndex]?.[columnIndex];
      return qty === undefined ? [] : {colour, size, qty};
    }),
  );
}

interface QuantityGridProps {
  axes: Axes;
  entries: Entry[];
  getError: (entryIndex: number) => string | undefined;
  onChange: (changedEntries: Entry[]) => void;
}

function QuantityGrid({axes, entries, getError, onChange}: QuantityGridProps) {
  const {t} = useTranslation('orders');
  const {colours, sizes} = axes;

  function pasteCells(event: ClipboardEvent, rowIndex: number, columnIndex: number) {
    event.preventDefault();
    const targetAxes = {colours: colours.slice(rowIndex), sizes: sizes.slice(columnIndex)};
    onChange(parsePastedCells(event.clipboardData.getData('text/plain'), targetAxes));
  }

  return (
    <Table.ScrollContainer minWidth={0}>
      <Table w="auto" withRowBorders={false} verticalSpacing={4} horizontalSpacing={4} tabularNums>
        <Table.Thead>
          <Table.Tr>
            <Table.Th miw={120}>{t('colour')}</Table.Th>
            {sizes.map(size => (
              <Table.Th key={size} ta="center">
                {size}
              </Table.Th>
            ))}
            <Table.Th miw={80} ta="right">
              {t('total')}
            </Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {buildGrid(axes, entries).map((row, rowIndex) => (
            <Table.Tr key={colours[rowIndex]}>
              <Table.Th scope="row" fw={500}>
                {colours[rowIndex]}
              </Table.Th>
              {row.map((entry, columnIndex) => (
                <Table.Td key={entry.size} valign="top">
                  <TextInput
                    aria-label={`${entry.colour} ${entry.size}`}
                    inputMode="numeric"
                    placeholder="0"
                    w={92}
                    styles={{input: {textAlign: 'center'}}}
                    value={entry.qty || ''}
                    error={getError(rowIndex * sizes.length + columnIndex)}
                    onChange={event => onChange([{...entry, qty: event.target.value}])}
                    onPaste={event => pasteCells(event, rowIndex, columnIndex)}
                  />
                </Table.Td>
              ))}
              <Table.Td ta="right" fw={700}>
                {formatQuantity(sumQuantities(row))}
              </Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Table.ScrollContainer>
  );
}

export function BreakdownEditor({form: {control, setValue}}: OrderFieldsProps) {
  const {t} = useTranslation('orders');
  const {field, formState} = useController({control, name: 'breakdown'});
  const entries = field.value ?? [];
  const [axes, setAxes] = useState(() => listVariantAxes(entries));
  const entryErrors = entries.map((_entry, index) => formState.errors.breakdown?.[index]);
  const getAxisError = (axis: 'size' | 'colour') =>
    entryErrors.find(error => error?.[axis])?.[axis]?.message;

  function updateBreakdown(nextAxes: Axes, changedEntries: Entry[] = []) {
    const nextEntries = buildGrid(nextAxes, [...entries, ...changedEntries]).flat();
    setAxes(nextAxes);
    field.onChange(nextEntries);
    if (nextEntries.length > 0) {
      setValue('quantity', sumQuantities(nextEntries), {shouldValidate: formState.isSubmitted});
    }
  }

  return (
    <Section title={t('breakdown')} description={t('breakdownHint')}>
      <SimpleGrid cols={{base: 1, sm: 2}}>
        <TagsInput
          label={t('sizes')}
          placeholder={t('tagsPlaceholder')}
          splitChars={TAG_SEPARATORS}
          maxTags={MAX_BREAKDOWN_SIZES}
          value={axes.sizes}
          error={getAxisError('size')}
          onChange={sizes => updateBreakdown({...axes, sizes: [...sizes].sort(compareSizes)})}
        />
        <TagsInput
          label={t('colours')}
          placeholder={t('tagsPlaceholder')}
          splitChars={TAG_SEPARATORS}
          maxTags={MAX_BREAKDOWN_COLOURS}
          value={axes.colours}
          error={getAxisError('colour')}
          onChange={colours => updateBreakdown({...axes, colours})}
        />
      </SimpleGrid>
      {entries.length > 0 && (
        <QuantityGrid
          axes={axes}
          entries={entries}
          getError={index => entryErrors[index]?.qty?.message}
          onChange={changedEntries => updateBreakdown(axes, changedEntries)}
        />
      )}
    </Section>
  );
}
