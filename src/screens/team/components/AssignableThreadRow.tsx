import type {AssignableThread, Member} from '@seamlane/contract/team';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {Checkbox} from '../../../components/form/Checkbox';
import {useIsOnline} from '../../../context/connectivityContext';
import {useShowFailure} from '../../../hooks/useShowFailure';
import {useSetAssignmentMutation} from '../../../services/teamApi';

export function AssignableThreadRow({thread, member}: {thread: AssignableThread; member: Member}) {
  const {t} = useTranslation(['team', 'labels']);
  const isOnline = useIsOnline();
  const showFailure = useShowFailure();
  const [setAssignment] = useSetAssignmentMutation();
  const {threadId, reference, dueDate, offerState} = thread;
  const {id: memberId, seesAllOrders} = member;

  function setIsAssigned(isAssigned: boolean) {
    setAssignment({params: {threadId, memberId}, body: {isAssigned}}).unwrap().catch(showFailure);
  }

  return (
    <Card style={styles.card}>
      <Checkbox
        label={thread.title}
        detail={t('orderDetail', {reference, dueDate, state: t(`labels:offerState.${offerState}`)})}
        isChecked={thread.isAssigned || seesAllOrders}
        disabled={seesAllOrders || !isOnline}
        onChange={setIsAssigned}
      />
    </Card>
  );
}

const styles = StyleSheet.create({card: {borderRadius: 12, paddingVertical: 8}});
