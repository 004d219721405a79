import {StyleSheet, View, type ViewStyle} from 'react-native';
import {StoredImage} from '../../../components/files/StoredImage';
import {Icon} from '../../../components/Icon';
import {useTheme} from '../../../context/themeContext';
import {applyOpacity} from '../../../utils/theme';

/** An item's thumbnail, or a hanger when it has no photo. `style` sets its size. */
export function ItemPhoto({fileId, style}: {fileId?: string; style: ViewStyle}) {
  const {colors} = useTheme();
  return (
    <View style={[styles.frame, {backgroundColor: colors.raised}, style]}>
      {fileId ? (
        <StoredImage fileId={fileId} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name="hanger" size={32} color={applyOpacity(colors.muted, 0.6)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
});
