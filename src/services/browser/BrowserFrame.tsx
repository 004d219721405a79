import {useLanguage} from '@seamlane/client';
import {useEffect, useSyncExternalStore, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {Column} from '../../components/Layout';
import {useTheme} from '../../context/themeContext';
import {isActiveTab, subscribeToTakeover} from './activeTab';

/** The script subtag makes a browser choose Simplified Chinese glyphs. */
const DOCUMENT_LANGUAGES = {en: 'en', zh: 'zh-Hans'};

function InactiveTabNotice() {
  const {t} = useTranslation();
  return (
    <Column flex={1} style={{backgroundColor: useTheme().colors.page}}>
      <EmptyState
        icon="tab"
        message={t('openInOtherTab')}
        action={{label: t('useThisTab'), onPress: () => window.location.reload()}}
      />
    </Column>
  );
}

/** Declares the page's language, and renders `children` only in the active tab. */
export function BrowserFrame({children}: PropsWithChildren) {
  const language = useLanguage();
  const isActive = useSyncExternalStore(subscribeToTakeover, isActiveTab);

  useEffect(() => {
    document.documentElement.lang = DOCUMENT_LANGUAGES[language];
  }, [language]);

  return isActive ? children : <InactiveTabNotice />;
}
