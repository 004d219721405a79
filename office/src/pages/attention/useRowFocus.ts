import {useHotkeys, useSessionStorage} from '@mantine/hooks';
import {clamp} from 'es-toolkit';
import {useEffect} from 'react';
import {useLocation} from 'react-router';

/** The keys must work from the page's checkbox. Text fields appear only in dialogs. */
const IGNORED_TAGS: string[] = [];

interface RowPosition {
  rowId: string;
  index: number;
}

function focusRow(rowIds: string[], index: number, options?: FocusOptions) {
  const rowId = rowIds[clamp(index, 0, rowIds.length - 1)];
  if (rowId) {
    document.getElementById(rowId)?.focus(options);
  }
}

/**
 * Moves focus between the elements `rowIds` with J and K. Returns a function that saves the position
 * of the focused row: back on the list, focus returns to that row, or to its successor once it is settled.
 */
export function useRowFocus(rowIds: string[]): (position: RowPosition) => void {
  const location = useLocation();
  const [savedPosition, savePosition] = useSessionStorage<RowPosition | undefined>({
    key: `seamlane.office.attentionRow.${location.key}${location.search}`,
    getInitialValueInEffect: false,
  });

  function moveFocus(offset: number) {
    const {activeElement} = document;
    if (!activeElement?.closest('[role=dialog]')) {
      focusRow(rowIds, rowIds.indexOf(activeElement?.id ?? '') + offset);
    }
  }

  useHotkeys(
    [
      ['j', () => moveFocus(1), {preventDefault: false}],
      ['k', () => moveFocus(-1), {preventDefault: false}],
    ],
    IGNORED_TAGS,
  );

  useEffect(() => {
    if (savedPosition && document.activeElement === document.body) {
      const index = rowIds.indexOf(savedPosition.rowId);
      focusRow(rowIds, index === -1 ? savedPosition.index : index, {preventScroll: true});
    }
  }, [rowIds, savedPosition]);

  return savePosition;
}
