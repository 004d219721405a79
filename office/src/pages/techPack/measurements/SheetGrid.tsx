import {CloseButton} from '@mantine/core';
import {useErrorText} from '@seamlane/client';
import {isEqual} from 'es-toolkit';
import {memo, type ClipboardEvent, type KeyboardEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {RemoveRowButton} from '../RemoveRowButton';
import {readPastedTable, splitCells} from './pastedTable';
import {
  FIRST_SIZE_COLUMN_INDEX,
  HEADER_ROW_INDEX,
  removeSize,
  writeCells,
  type CellIssue,
  type Sheet,
} from './sheet';
import classes from './SheetGrid.module.css';
import {useCellLabel} from './useCellLabel';

/** Both callbacks must be stable, so that a keystroke renders only its own cell. */
interface GridCallbacks {
  onUpdate: (update: (sheet: Sheet) => Sheet) => void;
  /** Called instead of `onUpdate` when the pasted text has its own row of sizes. */
  onPasteTable: (text: string) => void;
}

interface GridRowProps extends GridCallbacks {
  cells: string[];
  rowIndex: number;
  sizes: string[];
  issues: CellIssue[];
}

const ROW_OFFSETS_BY_KEY: Record<string, number> = {ArrowUp: -1, ArrowDown: 1, Enter: 1};

function moveFocus(event: KeyboardEvent<HTMLInputElement>) {
  const rowOffset = ROW_OFFSETS_BY_KEY[event.key];
  const cell = event.currentTarget.closest<HTMLTableCellElement>('td, th');
  const row = cell?.closest('tr');
  // During composition these keys choose a candidate in the Chinese IME.
  if (rowOffset && cell && row && !event.nativeEvent.isComposing) {
    event.preventDefault();
    const targetRow = row.closest('table')?.rows[row.rowIndex + rowOffset];
    const input = targetRow?.cells[cell.cellIndex]?.querySelector('input');
    input?.focus();
    input?.select();
  }
}

interface CellInputProps {
  label: string;
  text: string;
  issue: CellIssue | undefined;
  onChange: (text: string) => void;
  onPaste?: (event: ClipboardEvent) => void;
}

function CellInput({label, text, issue, onChange, onPaste}: CellInputProps) {
  const {translateError} = useErrorText();
  return (
    <input
      className={classes.input}
      autoComplete="off"
      aria-label={label}
      aria-invalid={issue !== undefined}
      title={issue && translateError(issue)}
      value={text}
      onChange={event => onChange(event.target.value)}
      onKeyDown={moveFocus}
      onPaste={onPaste}
    />
  );
}

interface GridCellProps extends GridCallbacks, Pick<CellInputProps, 'label' | 'text' | 'issue'> {
  rowIndex: number;
  columnIndex: number;
}

const GridCell = memo(function GridCell({
  rowIndex,
  columnIndex,
  onUpdate,
  onPasteTable,
  ...inputProps
}: GridCellProps) {
  const writeBlock = (block: string[][]) =>
    onUpdate(sheet => writeCells(sheet, rowIndex, columnIndex, block));

  function pasteCells(event: ClipboardEvent) {
    const text = event.clipboardData.getData('text/plain');
    if (!/[\t\n]/.test(text)) {
      return;
    }
    event.preventDefault();
    if (readPastedTable(text)) {
      onPasteTable(text);
    } else {
      writeBlock(splitCells(text));
    }
  }

  return (
    <td>
      <CellInput {...inputProps} onChange={text => writeBlock([[text]])} onPaste={pasteCells} />
    </td>
  );
}, isEqual);

const GridRow = memo(function GridRow({
  cells,
  rowIndex,
  sizes,
  issues,
  ...callbacks
}: GridRowProps) {
  const getCellLabel = useCellLabel();
  return (
    <tr>
      {cells.map((text, columnIndex) => (
        <GridCell
          key={columnIndex}
          {...callbacks}
          rowIndex={rowIndex}
          columnIndex={columnIndex}
          label={getCellLabel({rowIndex, columnIndex}, cells, sizes)}
          text={text}
          issue={issues.find(issue => issue.columnIndex === columnIndex)}
        />
      ))}
      <td>
        <RemoveRowButton
          rowIndex={rowIndex}
          onRemove={() =>
            callbacks.onUpdate(sheet => ({...sheet, rows: sheet.rows.toSpliced(rowIndex, 1)}))
          }
        />
      </td>
    </tr>
  );
}, isEqual);

export function SheetGrid({
  sheet: {sizes, rows},
  issues,
  ...callbacks
}: GridCallbacks & {sheet: Sheet; issues: CellIssue[]}) {
  const {t} = useTranslation(['techPack', 'labels']);
  const listRowIssues = (rowIndex: number) => issues.filter(issue => issue.rowIndex === rowIndex);
  return (
    <div className={classes.viewport}>
      <table className={classes.table}>
        <thead>
          <tr>
            <th>{t('labels:techPackField.point')}</th>
            <th>{`${t('labels:techPackField.tolerance')} ±`}</th>
            {sizes.map((size, index) => (
              <th key={index} className={classes.sizeHeading}>
                <CellInput
                  label={t('sizeColumn', {column: index + 1})}
                  text={size}
                  issue={listRowIssues(HEADER_ROW_INDEX).find(
                    issue => issue.columnIndex === FIRST_SIZE_COLUMN_INDEX + index,
                  )}
                  onChange={text =>
                    callbacks.onUpdate(sheet => ({
                      ...sheet,
                      sizes: sheet.sizes.with(index, text),
                    }))
                  }
                />
                <CloseButton
                  className={classes.removeSize}
                  size={24}
                  iconSize={14}
                  aria-label={t('removeSize', {size})}
                  onClick={() => callbacks.onUpdate(sheet => removeSize(sheet, index))}
                />
              </th>
            ))}
            <td />
          </tr>
        </thead>
        <tbody>
          {rows.map((cells, rowIndex) => (
            <GridRow
              key={rowIndex}
              {...callbacks}
              cells={cells}
              rowIndex={rowIndex}
              sizes={sizes}
              issues={listRowIssues(rowIndex)}
            />
          ))}
        </tbody>
      </table>
    </div>
  );
}
