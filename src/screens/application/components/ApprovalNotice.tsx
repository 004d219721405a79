import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {NoticeCard} from '../../../components/NoticeCard';
import {GUTTER} from '../../../utils/theme';
import {useAwaitsApproval} from '../useAwaitsApproval';

/** Tells a user who was waiting for review that their business is approved, until they dismiss it. */
export function ApprovalNotice() {
  const {t} = useTranslation('application');
  const awaitsApproval = useAwaitsApproval();
  const [isVisible, setIsVisible] = useState(awaitsApproval.read);

  function dismissNotice() {
    awaitsApproval.clear();
    setIsVisible(false);
  }

  if (!isVisible) {
    return null;
  }
  return (
    <View style={styles.container}>
      <NoticeCard
        isHighlighted
        icon="check-decagram-outline"
        tone="success"
        title={t('title.approved')}
        detail={t('detail.approved')}>
        <Button isCompact variant="secondary" label={t('dismiss')} onPress={dismissNotice} />
      </NoticeCard>
    </View>
  );
}

const styles = StyleSheet.create({container: {paddingHorizontal: GUTTER, paddingTop: GUTTER}});
