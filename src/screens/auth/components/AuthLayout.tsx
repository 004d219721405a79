import {useLanguage} from '@seamlane/client';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button, IconButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconTile, type IconName} from '../../../components/Icon';
import {KeyboardInsetView} from '../../../components/KeyboardInsetView';
import {Column, Row} from '../../../components/Layout';
import {Mark} from '../../../components/Mark';
import {ScrollBody} from '../../../components/ScrollBody';
import {Text} from '../../../components/Text';
import {settingsChanged} from '../../../features/settingsSlice';
import {useAppDispatch} from '../../../hooks/useStore';
import {GUTTER} from '../../../utils/theme';

function LanguageSwitch() {
  const {t} = useTranslation('labels');
  const dispatch = useAppDispatch();
  const otherLanguage = useLanguage() === 'en' ? 'zh' : 'en';
  return (
    <Button
      variant="link"
      icon="translate"
      label={t(`language.${otherLanguage}`)}
      onPress={() => dispatch(settingsChanged({language: otherLanguage}))}
    />
  );
}

interface AuthLayoutProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  /** Replaces the Seamlane mark. */
  icon?: IconName;
  footer?: ReactNode;
  onBack?: () => void;
}

/** The frame of every signed-out screen. `children` fill its card. */
export function AuthLayout({title, subtitle, icon, footer, onBack, children}: AuthLayoutProps) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardInsetView style={[styles.screen, {paddingTop: insets.top}]}>
      <Row justify={onBack ? 'space-between' : 'flex-end'} style={styles.toolbar}>
        {onBack && <IconButton icon="arrow-left" label={t('back')} onPress={onBack} />}
        <LanguageSwitch />
      </Row>
      <ScrollBody contentContainerStyle={[styles.body, {paddingBottom: insets.bottom + GUTTER}]}>
        <Column gap={GUTTER} style={styles.content}>
          <Column align="center">
            {icon ? <IconTile name={icon} size={80} isRound /> : <Mark size={64} />}
            <Column gap={4}>
              <Text role="heading" variant="hero" align="center">
                {title}
              </Text>
              <Text tone="muted" align="center">
                {subtitle}
              </Text>
            </Column>
          </Column>
          <Card style={styles.card}>{children}</Card>
          {footer}
        </Column>
      </ScrollBody>
    </KeyboardInsetView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  toolbar: {paddingHorizontal: 6, paddingTop: 6},
  body: {justifyContent: 'center', paddingTop: 0},
  content: {width: '100%', maxWidth: 440, alignSelf: 'center'},
  card: {padding: 24, gap: GUTTER},
});
