import {countCalendarDays, formatTime, type StepKind} from '@seamlane/contract';
import type {Todo, TodoKind} from '@seamlane/contract/attention';
import {useTranslation} from 'react-i18next';
import {StyleSheet, type ViewStyle} from 'react-native';
import {Card} from '../../../components/Card';
import {IconTile, type IconName} from '../../../components/Icon';
import {Column} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {useOpenScreen} from '../../../hooks/useOpenScreen';
import type {Tone} from '../../../utils/theme';

const APPEARANCES: Record<TodoKind, {icon: IconName; tone: Tone}> = {
  offer: {icon: 'timer-sand', tone: 'danger'},
  stock_requests: {icon: 'package-variant', tone: 'warning'},
  price_request: {icon: 'tag-outline', tone: 'primary'},
  tech_pack: {icon: 'file-document-edit-outline', tone: 'primary'},
  step: {icon: 'calendar-clock', tone: 'warning'},
  profile: {icon: 'factory', tone: 'primary'},
};

const ORDER_TABS = {price_request: 'chat', tech_pack: 'tech-pack', step: 'steps'} as const;

export function TodoCard({todo, today, style}: {todo: Todo; today: string; style: ViewStyle}) {
  const {t} = useTranslation(['todos', 'labels']);
  const openScreen = useOpenScreen();
  const {icon, tone} = APPEARANCES[todo.kind];
  const isOverdue = todo.kind === 'step' && todo.date < today;

  function describeStep(stepKind: StepKind, date: string): string {
    const dayCount = countCalendarDays(today, date);
    const step = t(`labels:step.${stepKind}`);
    if (dayCount === 0) {
      return t('stepDueToday', {step});
    }
    return t(dayCount < 0 ? 'stepOverdue' : 'stepDue', {step, count: Math.abs(dayCount)});
  }

  function describeTodo(): string {
    switch (todo.kind) {
      case 'offer':
        return t('offer', {time: formatTime(todo.expiresAt)});
      case 'stock_requests':
        return t('stockRequests', {count: todo.count});
      case 'price_request':
        return t('priceRequest');
      case 'tech_pack':
        return t('techPack', {version: todo.version});
      case 'step':
        return describeStep(todo.step, todo.date);
      case 'profile':
        return t('profile');
    }
  }

  function openTodo() {
    if (todo.kind === 'stock_requests') {
      openScreen('StockRequests');
    } else if (todo.kind === 'profile') {
      openScreen('Profile');
    } else if (todo.kind === 'offer') {
      openScreen('OfferDetail', {threadId: todo.threadId});
    } else {
      openScreen('OrderDetail', {threadId: todo.threadId, tab: ORDER_TABS[todo.kind]});
    }
  }

  return (
    <Card onPress={openTodo} style={[styles.card, style]}>
      <IconTile name={icon} tone={isOverdue ? 'danger' : tone} size={36} />
      <Column gap={0} style={styles.texts}>
        <Text variant="name" numberOfLines={2}>
          {describeTodo()}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {'threadId' in todo ? `${todo.reference} · ${todo.title}` : t(`hint.${todo.kind}`)}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 16,
    gap: 10,
    padding: 10,
    paddingRight: 14,
  },
  texts: {flexShrink: 1},
});
