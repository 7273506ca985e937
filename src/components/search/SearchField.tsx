import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { maxFontScales, MIN_TARGET_SIZE, radii, spacing, typography } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation('search');
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);

  function clearValue(): void {
    onChange('');
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.field, { backgroundColor: colors.fill }]}>
      <Icon name="search" size={18} color="textOnFill" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textOnFill}
        cursorColor={colors.accent}
        value={value}
        onChangeText={onChange}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={maxFontScales.overlay}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('field.clear')}
          color="textOnFill"
          variant="plain"
          onPress={clearValue}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.ms,
    borderRadius: radii.control,
  },
  // No lineHeight: on iOS it moves the text of a single-line input off center.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 0,
    paddingLeft: spacing.sm,
    paddingRight: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
