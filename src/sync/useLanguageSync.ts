import {resolveLanguage} from '@seamlane/contract';
import {useEffect} from 'react';
import {useIsOnline} from '../context/connectivityContext';
import {useServices} from '../context/servicesContext';
import {useSession} from '../context/sessionContext';
import {useAppSelector} from '../hooks/useStore';
import {useUpdateAccountMutation} from '../services/accountsApi';

/** Saves the app's language on the server, which writes mail and push messages in it. */
export function useLanguageSync(): void {
  const {locale} = useServices();
  // The setting is read instead of i18next's language, which lags it by one render after sign-in.
  const language =
    useAppSelector(state => state.settings.language) ?? resolveLanguage(locale.languageTag);
  const savedLanguage = useSession().user.language;
  const isOnline = useIsOnline();
  const [updateAccount] = useUpdateAccountMutation();

  useEffect(() => {
    if (isOnline && language !== savedLanguage) {
      void updateAccount({body: {language}});
    }
  }, [isOnline, language, savedLanguage, updateAccount]);
}
