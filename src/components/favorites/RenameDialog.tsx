import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Dialog } from '@/components/common/Dialog';
import { fontFamilies, maxFontScales, radii, spacing, typography } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useFavoritesStore } from '@/hooks/useStores';
import { formatPlaceName } from '@/i18n/describePlace';
import type { SavedPlace } from '@/models/place';
import {
  isValidLabel,
  MAX_LABEL_LENGTH,
  measureLabelLength,
} from '@/services/places/favoriteLabel';

interface RenameDialogProps {
  favorite: SavedPlace;
  onClose: () => void;
}

/** Stays open, with the typed text, when the label is invalid or the write fails. */
export function RenameDialog({ favorite, onClose }: RenameDialogProps): ReactElement {
  const { t, i18n } = useTranslation(['favorites', 'common']);
  const { colors } = useTheme();
  const renameFavorite = useFavoritesStore((state) => state.renameFavorite);
  const initialText = formatPlaceName(i18n, favorite);
  const [text, setText] = useState(initialText);
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const inputRef = useRef<TextInput>(null);
  const length = measureLabelLength(text);

  function getErrorMessage(): string | null {
    if (length === 0) return t('renameDialog.empty');
    if (length > MAX_LABEL_LENGTH)
      return t('renameDialog.tooLong', { max: String(MAX_LABEL_LENGTH) });
    return hasWriteFailed ? t('common:storage.writeFailed') : null;
  }

  async function saveLabel(): Promise<void> {
    if (!isValidLabel(text)) return;
    if (await renameFavorite(favorite.id, text)) onClose();
    else setHasWriteFailed(true);
  }

  const errorMessage = getErrorMessage();
  useEffect(() => {
    if (errorMessage !== null) AccessibilityInfo.announceForAccessibility(errorMessage);
  }, [errorMessage]);

  const borderColor = errorMessage === null ? colors.accent : colors.danger;
  return (
    <Dialog
      title={t('renameDialog.title')}
      action={{ label: t('renameDialog.save'), onPress: saveLabel }}
      dismissLabel={t('common:actions.cancel')}
      onDismiss={onClose}
      hasUnsavedInput={text !== initialText}
      // On Android, `autoFocus` runs before the modal's window can show the keyboard.
      onShow={() => inputRef.current?.focus()}
    >
      <View aria-hidden style={styles.labelRow}>
        <AppText variant="detail" color="textSecondary">
          {t('renameDialog.field')}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {length}/{MAX_LABEL_LENGTH}
        </AppText>
      </View>
      <TextInput
        ref={inputRef}
        aria-label={t('renameDialog.field')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveLabel}
        submitBehavior="submit"
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={maxFontScales.content}
        style={[styles.input, { color: colors.text, borderColor }]}
      />
      {errorMessage !== null && (
        <AppText role="alert" variant="detail" color="dangerText">
          {errorMessage}
        </AppText>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.sm },
  input: {
    minHeight: 48,
    paddingHorizontal: spacing.ms,
    borderWidth: 2,
    borderRadius: radii.control,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: fontFamilies.regular,
    fontSize: typography.body.fontSize,
  },
});
