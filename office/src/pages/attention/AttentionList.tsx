import {Card} from '@mantine/core';
import type {AttentionItem} from '@seamlane/contract/attention';
import {Link} from 'react-router';
import {useServerTime} from '../../api/useServerTime';
import classes from './attention.module.css';
import {ItemSummary} from './ItemSummary';
import {getItemFocusState, getItemKey, getItemPath} from './kinds';
import {useRowFocus} from './useRowFocus';

const CLOCK_INTERVAL_MS = 30_000;

export function AttentionList({items}: {items: AttentionItem[]}) {
  const now = useServerTime(CLOCK_INTERVAL_MS);
  const savePosition = useRowFocus(items.map(getItemKey));

  return (
    <Card component="ul" padding={0} m={0}>
      {items.map((item, index) => {
        const rowId = getItemKey(item);
        return (
          <li key={rowId} className={classes.item}>
            <Link
              id={rowId}
              to={getItemPath(item)}
              state={getItemFocusState(item)}
              className={classes.link}
              onFocus={() => savePosition({rowId, index})}>
              <ItemSummary item={item} now={now} />
            </Link>
          </li>
        );
      })}
    </Card>
  );
}
