import {Button, Group} from '@mantine/core';
import {useTranslation} from 'react-i18next';
import {useLocation, useSearchParams} from 'react-router';

/** Pages a keyset list through the URL's `cursor` parameter. The history entry holds the earlier cursors. */
export function Pager({nextCursor}: {nextCursor: string | null}) {
  const {t} = useTranslation();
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

  if (!cursor && !nextCursor) {
    return null;
  }
  return (
    <Group justify="flex-end" gap="xs">
      <Button variant="default" disabled={!cursor} onClick={() => openPage(earlierCursors)}>
        {t('previousPage')}
      </Button>
      <Button
        variant="default"
        disabled={!nextCursor}
        onClick={() =>
          openPage([...earlierCursors, cursor, nextCursor].filter(entry => entry !== null))
        }>
        {t('nextPage')}
      </Button>
    </Group>
  );
}
