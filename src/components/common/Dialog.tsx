import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';

const FADE_DURATION_MS = 160;
const BACKDROP_OPACITIES = { light: 0.45, dark: 0.65 };

interface DialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  action?: { label: string; onPress: () => void; variant?: 'primary' | 'danger' };
  dismissLabel: string;
  /** Called by the dismiss button, the backdrop and Android's back button. */
  onDismiss: () => void;
  /** Leaves only the buttons to dismiss it, so that a stray tap discards no typed text. */
  hasUnsavedInput?: boolean;
  onShow?: () => void;
}

/** Visible while it is mounted. */
export function Dialog({
  title,
  message,
  children,
  action,
  dismissLabel,
  onDismiss,
  hasUnsavedInput,
  onShow,
}: DialogProps): ReactElement {
  const { colors, scheme } = useTheme();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();

  function dismissUnlessEdited(): void {
    if (!hasUnsavedInput) onDismiss();
  }

  return (
    <Modal
      isVisible
      animationIn="fadeIn"
      animationInTiming={FADE_DURATION_MS}
      backdropTransitionInTiming={FADE_DURATION_MS}
      backdropColor={colors.backdrop}
      backdropOpacity={BACKDROP_OPACITIES[scheme]}
      deviceHeight={frame.height}
      statusBarTranslucent
      onBackdropPress={dismissUnlessEdited}
      onBackButtonPress={dismissUnlessEdited}
      onModalShow={onShow}
      style={styles.modal}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop: insets.top }]}>
        <View
          style={[
            styles.panel,
            { backgroundColor: colors.surface, marginBottom: insets.bottom + spacing.sm },
          ]}
        >
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
            {children}
          </ScrollView>
          <View style={styles.buttons}>
            <Button
              variant="neutral"
              label={dismissLabel}
              onPress={onDismiss}
              style={styles.button}
            />
            {action && <Button {...action} style={styles.button} />}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  panel: {
    width: '100%',
    maxWidth: 360,
    flexShrink: 1,
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
  content: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.sm },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.sm,
    padding: spacing.lg,
    paddingTop: spacing.ms,
  },
  button: { flexGrow: 1, maxWidth: '100%' },
});
