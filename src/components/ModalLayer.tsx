import {
  createContext,
  useContext,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {Keyboard, Modal, Platform, StyleSheet, View} from 'react-native';
import {ToastHost} from './Toast';

/** Sets the content that is drawn over the enclosing layer. */
const NestedLayerContext = createContext<((content: ReactNode) => void) | null>(null);

function NestedLayerHost({children}: PropsWithChildren) {
  const [nestedContent, setNestedContent] = useState<ReactNode>(null);
  return (
    <>
      <NestedLayerContext value={setNestedContent}>{children}</NestedLayerContext>
      {nestedContent !== null && (
        <View aria-modal style={StyleSheet.absoluteFill}>
          <NestedLayerHost>{nestedContent}</NestedLayerHost>
        </View>
      )}
    </>
  );
}

function NestedLayer({children}: PropsWithChildren) {
  const setNestedContent = useContext(NestedLayerContext);
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useLayoutEffect(() => {
    setNestedContent?.(children);
    return () => setNestedContent?.(null);
  }, [setNestedContent, children]);
  return null;
}

interface ModalLayerProps extends PropsWithChildren {
  label: string;
  onRequestClose: () => void;
}

/**
 * A transparent full-screen modal that is open while it is mounted. On iOS, a layer inside another
 * shares its native modal: UIKit can ignore one of two simultaneous dismissals, and the invisible
 * modal that remains blocks every touch.
 */
export function ModalLayer({label, onRequestClose, children}: ModalLayerProps) {
  const isNested = useContext(NestedLayerContext) !== null;
  if (isNested && Platform.OS === 'ios') {
    return <NestedLayer>{children}</NestedLayer>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}>
      <NestedLayerHost>{children}</NestedLayerHost>
      <ToastHost />
    </Modal>
  );
}
