import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { PlaceRow } from '@/components/place/PlaceRow';
import { maxFontScales, spacing, type ColorName } from '@/constants/theme';
import { useIsTextLarge } from '@/contexts/MaxFontScaleContext';
import { useTheme } from '@/contexts/ThemeContext';
import { describeFavorite, formatPlaceName } from '@/i18n/describePlace';
import type { SavedPlace } from '@/models/place';

interface FavoriteRowProps {
  favorite: SavedPlace;
  /** Shows the two actions as buttons: the alternative to the swipe. */
  isEditing: boolean;
  onOpen: (favorite: SavedPlace) => void;
  onRename: (favorite: SavedPlace) => void;
  onDelete: (favorite: SavedPlace) => void;
}

export function FavoriteRow({
  favorite,
  isEditing,
  onOpen,
  onRename,
  onDelete,
}: FavoriteRowProps): ReactElement {
  const { t, i18n } = useTranslation('favorites');
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipedRef = useRef(false);
  const name = formatPlaceName(i18n, favorite);

  // The list recycles this row for other favorites, which must not inherit an open swipe.
  useEffect(() => {
    swipeableRef.current?.reset();
    isSwipedRef.current = false;
  }, [favorite.id, isEditing]);

  function openUnlessSwiped(): void {
    if (!isSwipedRef.current) onOpen(favorite);
  }

  function startRename(): void {
    swipeableRef.current?.close();
    onRename(favorite);
  }

  if (isEditing) {
    return (
      <View style={styles.editRow}>
        <View style={styles.place}>
          <PlaceRow place={favorite} describe={describeFavorite} trailing={null} />
        </View>
        <View style={!isTextLarge && styles.actions}>
          <IconButton
            variant="plain"
            icon="pencil"
            color="accentText"
            label={t('renameNamed', { name })}
            onPress={startRename}
          />
          <IconButton
            variant="plain"
            icon="trash"
            color="dangerText"
            label={t('deleteNamed', { name })}
            onPress={() => onDelete(favorite)}
          />
        </View>
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwipedRef.current = true)}
      onSwipeableClose={() => (isSwipedRef.current = false)}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      renderRightActions={() => (
        <View style={styles.actions}>
          <SwipeAction
            icon="pencil"
            fill="neutralFill"
            text={t('rename')}
            label={t('renameNamed', { name })}
            onPress={startRename}
          />
          <SwipeAction
            icon="trash"
            fill="dangerFill"
            text={t('delete')}
            label={t('deleteNamed', { name })}
            onPress={() => onDelete(favorite)}
          />
        </View>
      )}
    >
      <PlaceRow place={favorite} describe={describeFavorite} onPress={openUnlessSwiped} />
    </Swipeable>
  );
}

interface SwipeActionProps {
  icon: IconName;
  fill: ColorName;
  text: string;
  label: string;
  onPress: () => void;
}

function SwipeAction({ icon, fill, text, label, onPress }: SwipeActionProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.action, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} color="onSolid" />
      <AppText
        variant="caption"
        weight="semibold"
        color="onSolid"
        maxFontSizeMultiplier={maxFontScales.overlay}
      >
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  editRow: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  place: { flex: 1 },
  actions: { flexDirection: 'row' },
  action: {
    minWidth: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
  },
});
