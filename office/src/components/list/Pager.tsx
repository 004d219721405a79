import {Button, Group} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {useLocation, useSearchParams} from 'react-router';

interface PageButtonsProps {
  /** The cursor of each page after the first, up to the current one. */
  cursors: string[];
  nextCursor: string | null;
  onChange: (cursors: string[]) => void;
}

export function PageButtons({cursors, nextCursor, onChange}: PageButtonsProps) {
  const {t} = useTranslation();
  if (cursors.length === 0 && !nextCursor) {
    return null;
  }
  return (
    <Group justify="flex-end" gap="xs">
      <Button
        variant="default"
        disabled={cursors.length === 0}
        onClick={() => onChange(cursors.slice(0, -1))}>
        {t('previousPage')}
      </Button>
      <Button
        variant="default"
        disabled={!nextCursor}
        onClick={() => nextCursor && onChange([...cursors, nextCursor])}>
        {t('nextPage')}
      </Button>
    </Group>
  );
}

/** Pages a keyset list through the URL's `cursor` parameter. The history entry holds the earlier cursors. */
export function Pager({nextCursor}: {nextCursor: string | null}) {
  const [searchParams, setSearchParams] = useSearchParams();
  const cursor = searchParams.get('cursor');
  const {earlierCursors = []} = (useLocation().state ?? {}) as {earlierCursors?: string[]};

  function openPage(cursors: string[]) {
    const nextParams = new URLSearchParams(searchParams);
    const targetCursor = cursors.at(-1);
    if (targetCursor) {
      nextParams.set('cursor', targetCursor);
    } else {
      nextParams.delete('cursor');
    }
    setSearchParams(nextParams, {state: {earlierCursors: cursors.slice(0, -1)}});
    window.scrollTo({top: 0});
  }

  return (
    <PageButtons
      cursors={cursor ? [...earlierCursors, cursor] : []}
      nextCursor={nextCursor}
      onChange={openPage}
    />
  );
}
