import {useTranslation} from 'react-i18next';
import {ActivityIndicator, type ViewProps} from 'react-native';
import {useTheme} from '../context/themeContext';

/** Shows that a list is loading another page. */
export function Spinner({style}: Pick<ViewProps, 'style'>) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return <ActivityIndicator aria-label={t('loading')} color={colors.primaryText} style={style} />;
}
