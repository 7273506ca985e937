import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard } from 'react-native';
import { IconTile } from '@/components/common/IconTile';
import { ListCell } from '@/components/common/ListCell';
import { ListRow } from '@/components/common/ListRow';
import { useTheme } from '@/contexts/ThemeContext';
import type { LocationRequest } from '@/hooks/useLocationRequest';

export function NearestStationRow({ request }: { request: LocationRequest }): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const { colors } = useTheme();
  const { isLocating, requestLocation } = request;
  const title = t('common:nearestStationToMe');
  return (
    <ListCell isFirst isLast>
      <ListRow
        title={title}
        subtitle={t(isLocating ? 'nearestStation.locating' : 'nearestStation.hint')}
        aria-label={title}
        aria-busy={isLocating}
        leading={<IconTile icon="navigate" />}
        accessory={isLocating && <ActivityIndicator color={colors.accent} />}
        onPress={() => {
          Keyboard.dismiss();
          requestLocation();
        }}
      />
    </ListCell>
  );
}
