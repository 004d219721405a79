import {resolveLanguage, type Language} from '@seamlane/contract';
import {useTranslation} from 'react-i18next';

export function useLanguage(): Language {
  return resolveLanguage(useTranslation().i18n.language);
}
