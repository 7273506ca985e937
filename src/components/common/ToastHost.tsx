import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown, FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { maxFontScales, MIN_TARGET_SIZE, radii, spacing, TAB_BAR_HEIGHT } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useToastStore } from '@/hooks/useStores';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 5000;
/** Clears the mode switcher, the search field and the screen titles. */
const TOP_OFFSET = 58;
const TONE_ICONS = {
  info: 'information-circle',
  offline: 'cloud-offline',
  error: 'alert-circle',
} as const;

/**
 * Shows the toast store's message near the top, where no keyboard or sheet covers it. A toast with
 * an action is shown above the tab bar instead, within reach of a thumb.
 */
export function ToastHost(): ReactElement | null {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  const hideToast = useToastStore((state) => state.hideToast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) return null;
  const { message, tone = 'info', action } = toast;
  const backgroundColor = tone === 'error' ? colors.dangerFill : colors.toast;
  const hostStyle = action
    ? { bottom: insets.bottom + TAB_BAR_HEIGHT + spacing.md }
    : [styles.passive, { top: insets.top + TOP_OFFSET }];
  const textProps = {
    variant: 'detail',
    color: 'onSolid',
    maxFontSizeMultiplier: maxFontScales.overlay,
  } as const;

  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <View style={[styles.host, hostStyle]}>
      <Animated.View
        entering={(action ? FadeInDown : FadeInUp).duration(180)}
        style={[styles.toast, { backgroundColor, boxShadow: `0 4px 16px ${colors.shadow}` }]}
      >
        <Icon name={TONE_ICONS[tone]} size={18} color="onSolid" />
        <AppText {...textProps} role="alert" weight="medium" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable onPress={runAction} style={styles.action}>
            <AppText {...textProps} weight="bold">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  passive: { pointerEvents: 'none' },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.panel,
  },
  message: { flexShrink: 1, paddingVertical: spacing.ms },
  action: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingLeft: spacing.sm,
  },
});
