import { useIsFocused } from 'expo-router';
import { Fragment, useEffect, useId, useState, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  Animated,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../theme/theme';
import { size, space, entrance } from '../theme/tokens';
import { BASE_LAYER, openLayer, useLayers } from './layers';
import { StackableModal } from './stackable-modal';
import { Toaster } from './toast';

/** Draws the toast, and whatever was presented, while this layer is the topmost. */
export function LayerHost({ layer = BASE_LAYER }: { layer?: string }): ReactNode {
  const { open, presented } = useLayers();
  const mine = presented.filter(({ over }) => over.findLast((id) => open.includes(id)) === layer);
  return (
    <>
      {mine.map(({ id, node }) => (
        <Fragment key={id}>{node}</Fragment>
      ))}
      {open.at(-1) === layer && <Toaster />}
    </>
  );
}

interface OverlayProps {
  label: string;
  place: 'bottom' | 'center';
  onClose(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

function VisibleOverlay({ label, place, onClose, style, children }: OverlayProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const layer = useId();
  const isCovered = useLayers(({ open }) => open.includes(layer) && open.at(-1) !== layer);
  const [translateY] = useState(() => new Animated.Value(space.xxxl));

  useEffect(() => openLayer(layer), [layer]);
  useEffect(() => {
    const rise = Animated.spring(translateY, { toValue: 0, overshootClamping: true, ...entrance });
    rise.start();
    void AccessibilityInfo.isReduceMotionEnabled().then((isEnabled) => {
      if (isEnabled) translateY.setValue(0);
    });
    return () => rise.stop();
  }, [translateY]);

  return (
    <StackableModal
      aria-label={label}
      aria-hidden={Platform.OS === 'web' && isCovered}
      onRequestClose={onClose}
    >
      <View
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, styles[place], { paddingTop: top + space.xl }]}
      >
        <Animated.View
          // On iOS, stacked overlays share one native modal.
          aria-hidden={Platform.OS === 'ios' && isCovered}
          style={[styles.panel, style, { transform: [{ translateY }] }]}
        >
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
      <LayerHost layer={layer} />
    </StackableModal>
  );
}

/** Hidden while its screen is unfocused, as it would otherwise cover a screen that a push opens. */
export function Overlay(props: OverlayProps): ReactNode {
  return useIsFocused() && <VisibleOverlay {...props} />;
}

const useStyles = makeStyles(({ color }) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: color.scrim },
  stage: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', paddingHorizontal: space.lg },
  panel: { width: '100%', maxWidth: size.column, flexShrink: 1, overflow: 'hidden' },
}));
