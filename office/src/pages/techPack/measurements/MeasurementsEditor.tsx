import {Alert, Button, Group} from '@mantine/core';
import {useErrorText} from '@seamlane/client';
import {MAX_MEASUREMENT_POINTS, MAX_MEASUREMENT_SIZES} from '@seamlane/contract/tech-packs';
import {IconClipboardText, IconPlus, IconRulerMeasure} from '@tabler/icons-react';
import {useCallback, useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {Section} from '../../../components/Page';
import type {EditorForm} from '../editorForm';
import {PasteModal} from './PasteModal';
import {
  FIRST_SIZE_COLUMN_INDEX,
  listCellIssues,
  writeCells,
  type CellIssue,
  type Sheet,
} from './sheet';
import {SheetGrid} from './SheetGrid';
import {UnitControl} from './UnitControl';
import {useCellLabel} from './useCellLabel';

const MAX_LISTED_ISSUES = 5;

function IssueList({sheet, issues}: {sheet: Sheet; issues: CellIssue[]}) {
  const {t} = useTranslation('techPack');
  const {translateError} = useErrorText();
  const getCellLabel = useCellLabel();
  return (
    <Alert color="danger" p="sm" title={t('invalidCells', {count: issues.length})}>
      {issues.slice(0, MAX_LISTED_ISSUES).map((issue, index) => (
        <div key={index}>
          {getCellLabel(issue, sheet.rows[issue.rowIndex] ?? [], sheet.sizes)}
          {`: ${translateError(issue)}`}
        </div>
      ))}
    </Alert>
  );
}

export function MeasurementsEditor({form: {control, getValues}}: {form: EditorForm}) {
  const {t} = useTranslation(['techPack', 'labels']);
  const {field, fieldState} = useController({control, name: 'measurements'});
  const {value: sheet, onChange} = field;
  const [pastedText, setPastedText] = useState<string | null>(null);
  const updateSheet = useCallback(
    (update: (current: Sheet) => Sheet) => onChange(update(getValues('measurements'))),
    [onChange, getValues],
  );
  // A new point or size has no values yet, which is an error only once saving has failed.
  const issues = listCellIssues(sheet).filter(
    issue => fieldState.invalid || issue.code !== 'measurement_values_missing',
  );
  const plusIcon = <IconPlus aria-hidden size={16} />;

  return (
    <Section
      title={t('labels:techPackSection.measurements')}
      actions={
        <>
          <UnitControl unit={sheet.unit} onChange={unit => onChange({...sheet, unit})} />
          <Button
            ref={field.ref}
            variant="light"
            leftSection={<IconClipboardText aria-hidden size={16} />}
            onClick={() => setPastedText('')}>
            {t('paste')}
          </Button>
        </>
      }>
      {sheet.rows.length + sheet.sizes.length === 0 ? (
        <EmptyState icon={IconRulerMeasure} message={t('noMeasurements')} />
      ) : (
        <SheetGrid
          sheet={sheet}
          issues={issues}
          onUpdate={updateSheet}
          onPasteTable={setPastedText}
        />
      )}
      {issues.length > 0 && <IssueList sheet={sheet} issues={issues} />}
      {issues.length === 0 && fieldState.error && (
        <Alert color="danger" p="sm">
          {fieldState.error.message}
        </Alert>
      )}
      <Group gap="xs">
        <Button
          variant="default"
          leftSection={plusIcon}
          disabled={sheet.rows.length >= MAX_MEASUREMENT_POINTS}
          onClick={() =>
            onChange(writeCells(sheet, sheet.rows.length, FIRST_SIZE_COLUMN_INDEX, [['']]))
          }>
          {t('addPoint')}
        </Button>
        <Button
          variant="default"
          leftSection={plusIcon}
          disabled={sheet.sizes.length >= MAX_MEASUREMENT_SIZES}
          onClick={() =>
            onChange(writeCells(sheet, 0, FIRST_SIZE_COLUMN_INDEX + sheet.sizes.length, [['']]))
          }>
          {t('addSize')}
        </Button>
      </Group>
      {pastedText !== null && (
        <PasteModal
          currentSheet={sheet}
          initialText={pastedText}
          onReplace={onChange}
          onClose={() => setPastedText(null)}
        />
      )}
    </Section>
  );
}
