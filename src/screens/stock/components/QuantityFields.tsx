import {joinDetails} from '@seamlane/client';
import {formatQuantity, quantitySchema} from '@seamlane/contract';
import {formatVariantName, type VariantName} from '@seamlane/contract/stock';
import {sumBy} from 'es-toolkit';
import {
  get,
  useController,
  useFormState,
  useWatch,
  type Control,
  type FieldError,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Input} from '../../../components/form/Input';
import {TextField} from '../../../components/form/TextField';
import {Column} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {MIN_WIDE_QTY, VariantGrid} from '../../../components/variants/VariantGrid';

/** A variant with the form field that holds its quantity. */
type QuantityCell<Values extends FieldValues> = VariantName & {name: FieldPath<Values>};

interface CellsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  cells: QuantityCell<Values>[];
}

function parseTypedQty(text: unknown): number {
  return quantitySchema.safeParse(text || 0).data ?? 0;
}

function CellInput<Values extends FieldValues, Output>({
  control,
  cell,
}: {
  control: Control<Values, unknown, Output>;
  cell: QuantityCell<Values>;
}) {
  const {field, fieldState} = useController({control, name: cell.name});
  return (
    <Input
      isCompact
      selectTextOnFocus
      ref={field.ref}
      aria-label={formatVariantName(cell)}
      inputMode="numeric"
      value={String(field.value ?? '')}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      isInvalid={fieldState.invalid}
      style={styles.input}
    />
  );
}

/** Subscribes to its own cells, so that a keystroke does not render the whole grid. */
function LiveTotal<Values extends FieldValues, Output>({
  control,
  cells,
}: CellsProps<Values, Output>) {
  const texts: unknown[] = useWatch({control, name: cells.map(cell => cell.name)});
  return formatQuantity(sumBy(texts, parseTypedQty));
}

/** A cell is too narrow for its message, so the first error is named below the grid. */
function FirstCellError<Values extends FieldValues, Output>({
  control,
  cells,
}: CellsProps<Values, Output>) {
  const {errors} = useFormState({control});
  const getMessage = (cell: QuantityCell<Values>) =>
    get<typeof errors, FieldError | undefined>(errors, cell.name)?.message;
  const invalidCell = cells.find(getMessage);
  return (
    invalidCell && (
      <Text role="alert" variant="small" tone="danger">
        {`${formatVariantName(invalidCell)}: ${getMessage(invalidCell)}`}
      </Text>
    )
  );
}

/** One box for a single variant, and a size × colour grid with totals for several. */
export function QuantityFields<Values extends FieldValues, Output>({
  control,
  cells,
}: CellsProps<Values, Output>) {
  const {t} = useTranslation('stock');
  const hasWideCells = useWatch({
    control,
    name: cells.map(cell => cell.name),
    compute: (texts: unknown[]) => texts.some(text => parseTypedQty(text) >= MIN_WIDE_QTY),
  });
  const [firstCell] = cells;
  if (firstCell && cells.length === 1) {
    return (
      <TextField
        key={firstCell.name}
        selectTextOnFocus
        control={control}
        name={firstCell.name}
        kind="integer"
        label={joinDetails(t('quantity'), formatVariantName(firstCell))}
      />
    );
  }
  return (
    <Column gap={6}>
      <VariantGrid
        variants={cells}
        hasWideCells={hasWideCells}
        renderCell={cell => <CellInput key={cell.name} control={control} cell={cell} />}
        renderTotal={summedCells => <LiveTotal control={control} cells={summedCells} />}
      />
      <FirstCellError control={control} cells={cells} />
    </Column>
  );
}

// The negative margin gives the box's padding to the digits, so that five of them fit a narrow cell.
const styles = StyleSheet.create({input: {textAlign: 'center', marginHorizontal: -8}});
