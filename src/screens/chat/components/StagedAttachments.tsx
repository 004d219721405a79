import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {IconButton} from '../../../components/Button';
import {IconTile} from '../../../components/Icon';
import {Row} from '../../../components/Layout';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/themeContext';
import {attachmentUnstaged, type Attachment} from '../../../features/outboxSlice';
import {useAppDispatch} from '../../../hooks/useStore';
import {LocalPhoto} from './LocalPhoto';

const THUMBNAIL_SIZE = 52;

export function StagedAttachments({attachments}: {attachments: Attachment[]}) {
  const {t} = useTranslation('chat');
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      {attachments.map(attachment => (
        <Row key={attachment.key} gap={0} style={[styles.item, {backgroundColor: colors.raised}]}>
          {attachment.kind === 'photo' ? (
            <LocalPhoto attachment={attachment} style={styles.thumbnail} />
          ) : (
            <>
              <IconTile name="file-document-outline" size={THUMBNAIL_SIZE} />
              <Text variant="captionStrong" numberOfLines={2} style={styles.name}>
                {attachment.name}
              </Text>
            </>
          )}
          <IconButton
            icon="close"
            label={t('removeFile', {name: attachment.name})}
            onPress={() => dispatch(attachmentUnstaged(attachment.key))}
          />
        </Row>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: 8, paddingBottom: 8},
  item: {borderRadius: 14},
  thumbnail: {width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: 14},
  name: {maxWidth: 120, paddingLeft: 8},
});
