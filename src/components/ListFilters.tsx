import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {CARD_GAP, GUTTER} from '../utils/theme';
import {Column} from './Layout';

/** The content style of the list beneath `ListFilters`. */
export const FILTERED_LIST_STYLE = {padding: GUTTER, paddingTop: 6};

/** The search bar and chips that stay fixed above a list. */
export function ListFilters({children}: PropsWithChildren) {
  return (
    <Column gap={4} style={styles.filters}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({filters: {paddingHorizontal: GUTTER, paddingTop: CARD_GAP}});
