import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { GlassSurface } from '@/components/common/GlassSurface';
import { IconButton } from '@/components/common/IconButton';
import { MIN_TARGET_SIZE, radii } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { LocationRequest } from '@/hooks/useLocationRequest';

export function LocateButton({ request }: { request: LocationRequest }): ReactElement {
  const { t } = useTranslation('location');
  const { colors } = useTheme();
  return (
    <GlassSurface radius={radii.panel}>
      {request.isLocating ? (
        <ActivityIndicator
          accessible
          aria-label={t('locating')}
          color={colors.accent}
          style={styles.spinner}
        />
      ) : (
        <IconButton
          icon="navigate"
          color="accent"
          variant="plain"
          label={t('locate')}
          onPress={request.requestLocation}
        />
      )}
    </GlassSurface>
  );
}

const styles = StyleSheet.create({
  spinner: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
});
