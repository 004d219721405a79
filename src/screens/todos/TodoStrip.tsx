import {minutesToMilliseconds} from 'date-fns';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {useToday} from '../../hooks/useServerTime';
import {useListTodosQuery} from '../../services/insightsApi';
import {CARD_GAP, GUTTER} from '../../utils/theme';
import {TodoCard} from './components/TodoCard';

/** Offers and steps become due as time passes, which no socket event announces. */
const POLLING_INTERVAL_MS = minutesToMilliseconds(5);

/** Renders nothing until there is a to-do. The order list below it reports a failed connection. */
export function TodoStrip() {
  const {t} = useTranslation('todos');
  const today = useToday();
  const {data} = useListTodosQuery(undefined, {pollingInterval: POLLING_INTERVAL_MS});
  if (!data || data.items.length === 0) {
    return null;
  }
  const isSingle = data.items.length === 1;
  return (
    <ScrollView
      horizontal
      role="region"
      aria-label={t('title')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={[styles.content, isSingle && styles.singleContent]}>
      {data.items.map(todo => (
        <TodoCard
          key={'threadId' in todo ? `${todo.kind}:${todo.threadId}` : todo.kind}
          todo={todo}
          today={today}
          style={isSingle ? styles.singleCard : styles.card}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the padding that keeps the cards' shadows from being clipped.
  strip: {flexGrow: 0, flexShrink: 0, marginBottom: -CARD_GAP},
  content: {paddingHorizontal: GUTTER, paddingVertical: CARD_GAP, gap: 8},
  card: {maxWidth: 270},
  singleContent: {width: '100%'},
  singleCard: {flex: 1},
});
