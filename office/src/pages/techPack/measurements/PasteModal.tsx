import {Alert, Button, Group, Stack, Textarea} from '@mantine/core';
import {useErrorText} from '@seamlane/client';
import {MEASUREMENT_TABLE_TOO_LARGE, type LengthUnit} from '@seamlane/contract/tech-packs';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../../components/Dialog';
import {readPastedTable} from './pastedTable';
import {isSheetTooLarge, type Sheet} from './sheet';
import {UnitControl} from './UnitControl';

interface PasteModalProps {
  currentSheet: Sheet;
  initialText: string;
  onReplace: (sheet: Sheet) => void;
  onClose: () => void;
}

export function PasteModal({currentSheet, initialText, onReplace, onClose}: PasteModalProps) {
  const {t} = useTranslation(['techPack', 'common']);
  const {translateError} = useErrorText();
  const [text, setText] = useState(initialText);
  const [chosenUnit, setChosenUnit] = useState<LengthUnit>();
  const table = useMemo(() => readPastedTable(text), [text]);
  const unit = chosenUnit ?? table?.unit ?? currentSheet.unit;
  const isUsable = table !== undefined && !isSheetTooLarge(table);
  const error = table
    ? MEASUREMENT_TABLE_TOO_LARGE
    : ({code: 'measurement_header_missing'} as const);

  function replaceSheet() {
    if (table) {
      onReplace({unit, sizes: table.sizes, rows: table.rows});
      onClose();
    }
  }

  return (
    <Dialog size="xl" title={t('paste')} onClose={onClose}>
      <Stack>
        <Textarea
          data-autofocus
          label={t('pasteLabel')}
          description={t('pasteHint')}
          rows={10}
          wrap="off"
          styles={{input: {tabSize: 14}}}
          value={text}
          error={text.trim() !== '' && !isUsable && translateError(error)}
          onChange={event => setText(event.target.value)}
        />
        {isUsable && (
          <Alert
            role="status"
            color="success"
            p="sm"
            title={t('pasteResult', {
              pointCount: table.rows.length,
              sizes: table.sizes.join(', '),
            })}>
            {table.omittedNames.length > 0 &&
              t('pasteOmitted', {names: table.omittedNames.join(', ')})}
          </Alert>
        )}
        <UnitControl unit={unit} onChange={setChosenUnit} />
        <Group justify="flex-end">
          <Button variant="default" onClick={onClose}>
            {t('common:cancel')}
          </Button>
          <Button disabled={!isUsable} onClick={replaceSheet}>
            {t(currentSheet.rows.length > 0 ? 'replaceTable' : 'useTable')}
          </Button>
        </Group>
      </Stack>
    </Dialog>
  );
}
