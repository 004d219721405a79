import {useErrorText} from '@seamlane/client';
import {LINK_VALIDITY_HOURS, type StockRequest} from '@seamlane/contract/stock-requests';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Button, ButtonRow} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useServices} from '../../../context/servicesContext';
import {useTheme} from '../../../context/themeContext';
import {useCreateWarehouseLinkMutation} from '../../../services/stockApi';

function LinkActions({request, url}: {request: StockRequest; url: string}) {
  const {t} = useTranslation('stockRequests');
  const {colors} = useTheme();
  const {share} = useServices();
  const [copyResult, setCopyResult] = useState<'linkCopied' | 'copyFailed' | null>(null);

  function copyLink() {
    return share.copyText(url).then(
      () => setCopyResult('linkCopied'),
      () => setCopyResult('copyFailed'),
    );
  }

  async function shareLink() {
    const message = t(`shareMessage.${request.kind}`, {styleNumber: request.item.styleNumber, url});
    const hasShareSheet = await share.shareText(message);
    if (!hasShareSheet) {
      await copyLink();
    }
  }

  return (
    <>
      <View style={[styles.link, {backgroundColor: colors.raised}]}>
        <Text selectable variant="smallStrong">
          {url}
        </Text>
      </View>
      {copyResult && (
        <Banner
          tone={copyResult === 'linkCopied' ? 'success' : 'warning'}
          message={t(copyResult)}
        />
      )}
      <ButtonRow>
        <Button flex={1} variant="secondary" label={t('copy')} onPress={copyLink} />
        <Button flex={2} icon="share-variant" label={t('share')} onPress={shareLink} />
      </ButtonRow>
    </>
  );
}

interface ShareLinkSheetProps {
  request: StockRequest;
  subtitle: string;
  onClose: () => void;
}

/** Creates a link as it opens, unless that would revoke one that was already shared. */
export function ShareLinkSheet({request, ...sheetProps}: ShareLinkSheetProps) {
  const {t} = useTranslation('stockRequests');
  const {describeFailure} = useErrorText();
  const [createLink, {data: link, error, isLoading}] = useCreateWarehouseLinkMutation();
  const requestId = request.id;
  const hasEarlierLink = request.linkExpiresAt !== null;

  useEffect(() => {
    if (!hasEarlierLink) {
      void createLink({params: {requestId}});
    }
  }, [createLink, requestId, hasEarlierLink]);

  return (
    <Sheet {...sheetProps} icon="warehouse" title={t('linkTitle')}>
      <Text>{t('linkExplanation', {hourCount: LINK_VALIDITY_HOURS})}</Text>
      {link ? (
        <LinkActions request={request} url={link.url} />
      ) : (
        <>
          {hasEarlierLink && <Banner tone="warning" message={t('replaceLinkMessage')} />}
          {error && <Banner tone="danger" message={describeFailure(error)} />}
          <Button
            label={t('createLink')}
            isLoading={isLoading}
            onPress={() => createLink({params: {requestId}})}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({link: {borderRadius: 12, padding: 12}});
