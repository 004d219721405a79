import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
  type ToastShowParams,
} from 'react-native-toast-message';
import {useTheme} from '../context/themeContext';
import type {Tone} from '../utils/theme';
import {TONE_ICONS} from './Banner';
import {Card} from './Card';
import {Icon} from './Icon';
import {Column} from './Layout';
import {Text} from './Text';

const TAB_BAR_CLEARANCE = 90;

let visibleToast: ToastShowParams | undefined;

/** The most recently mounted `ToastHost` presents the toast. */
function presentToast(params: ToastShowParams) {
  Toast.show({
    ...params,
    onShow: () => (visibleToast = params),
    onHide: () => (visibleToast = undefined),
  });
}

function moveToastToRemainingHost() {
  const params = visibleToast;
  visibleToast = undefined;
  if (params) {
    presentToast(params);
  }
}

export function showToast(tone: Tone, message: string, detail?: string): void {
  presentToast({
    type: 'card',
    text1: message,
    text2: detail,
    props: {tone},
    visibilityTime: tone === 'success' ? 2500 : 5000,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastCard({text1, text2, isVisible, props: {tone}}: ToastConfigParams<{tone: Tone}>) {
  const {tones} = useTheme();
  if (!isVisible) {
    return null;
  }
  return (
    <Card style={[styles.card, {borderLeftColor: tones[tone]}]}>
      <Icon name={TONE_ICONS[tone]} tone={tone} size={24} />
      <Column role="alert" flex={1} gap={2}>
        <Text variant="strong">{text1}</Text>
        {text2 ? (
          <Text variant="small" tone="muted" numberOfLines={2}>
            {text2}
          </Text>
        ) : null}
      </Column>
    </Card>
  );
}

const config: ToastConfig = {card: params => <ToastCard {...params} />};

/** A native modal covers the app's host, so each has its own. Its toast outlives it. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  useEffect(() => moveToastToRemainingHost, []);
  return (
    <Toast
      config={config}
      type="card"
      position="bottom"
      bottomOffset={insets.bottom + TAB_BAR_CLEARANCE}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    width: '92%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 16,
    borderLeftWidth: 5,
  },
});
