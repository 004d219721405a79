import {useLanguage} from '@seamlane/client';
import {LANGUAGES} from '@seamlane/contract';
import {useTranslation} from 'react-i18next';
import {SettingsGroup} from '../../../components/SettingsGroup';
import {usePermission, useSession} from '../../../context/sessionContext';
import {settingsChanged, type ThemePreference} from '../../../features/settingsSlice';
import {useShowFailure} from '../../../hooks/useShowFailure';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {useListTimeZonesQuery, useUpdateTimeZoneMutation} from '../../../services/accountsApi';
import {SelectRow} from './SelectRow';

const THEME_PREFERENCES: ThemePreference[] = ['system', 'light', 'dark'];

function TimeZoneRow({currentZone}: {currentZone: string}) {
  const {t} = useTranslation('settings');
  const showFailure = useShowFailure();
  const [updateTimeZone] = useUpdateTimeZoneMutation();
  const zones = useListTimeZonesQuery({query: {language: useLanguage()}}).data?.items ?? [];
  const isListed = zones.some(zone => zone.value === currentZone);

  return (
    <SelectRow
      icon="earth"
      title={t('timeZone')}
      options={isListed ? zones : [{value: currentZone, label: currentZone}, ...zones]}
      value={currentZone}
      onSelect={timeZone => updateTimeZone({body: {timeZone}}).unwrap().catch(showFailure)}
    />
  );
}

export function PreferenceSettings() {
  const {t} = useTranslation(['settings', 'labels']);
  const dispatch = useAppDispatch();
  const currentLanguage = useLanguage();
  const currentTheme = useAppSelector(state => state.settings.theme);
  const {business} = useSession();
  const canEditBusiness = usePermission('profile.edit');

  return (
    <SettingsGroup title={t('preferences')}>
      <SelectRow
        icon="translate"
        title={t('language')}
        options={LANGUAGES.map(value => ({value, label: t(`labels:language.${value}`)}))}
        value={currentLanguage}
        onSelect={language => dispatch(settingsChanged({language}))}
      />
      <SelectRow
        icon="theme-light-dark"
        title={t('theme')}
        options={THEME_PREFERENCES.map(value => ({value, label: t(`theme.${value}`)}))}
        value={currentTheme}
        onSelect={theme => dispatch(settingsChanged({theme}))}
      />
      {canEditBusiness && business && <TimeZoneRow currentZone={business.timeZone} />}
    </SettingsGroup>
  );
}
