import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { spacing } from '@/constants/theme';
import { useRouteStore } from '@/hooks/useStores';
import { formatPlaceName } from '@/i18n/describePlace';
import type { RouteEndpoint } from '@/stores/routeStore';

const ENDPOINT_ICONS = { origin: 'radio-button-on', destination: 'flag' } as const;
const ICON_SIZE = 20;

interface EndpointsCardProps {
  onPick: (endpoint: RouteEndpoint) => void;
}

export function EndpointsCard({ onPick }: EndpointsCardProps): ReactElement {
  const { t } = useTranslation('route');
  const swapEndpoints = useRouteStore((state) => state.swapEndpoints);

  function swapWithFeedback(): void {
    void selectionAsync();
    swapEndpoints();
  }

  return (
    <Card style={styles.card}>
      <View style={styles.grow}>
        <EndpointField endpoint="origin" onPick={onPick} />
        <Divider style={styles.divider} />
        <EndpointField endpoint="destination" onPick={onPick} />
      </View>
      <IconButton
        icon="swap-vertical"
        color="accentText"
        label={t('planner.swap')}
        onPress={swapWithFeedback}
      />
    </Card>
  );
}

function EndpointField({
  endpoint,
  onPick,
}: EndpointsCardProps & { endpoint: RouteEndpoint }): ReactElement {
  const { t, i18n } = useTranslation('route');
  const place = useRouteStore((state) => state[endpoint]);
  const label = t(`planner.${endpoint}`);
  const value = place ? formatPlaceName(i18n, place) : t(`planner.placeholder.${endpoint}`);
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      onPress={() => onPick(endpoint)}
      style={styles.field}
    >
      <Icon name={ENDPOINT_ICONS[endpoint]} size={ICON_SIZE} color="accent" />
      <View style={styles.grow}>
        <AppText variant="caption" weight="medium" color="textSecondary">
          {label}
        </AppText>
        <AppText weight={place ? 'semibold' : 'regular'} color={place ? 'text' : 'textSecondary'}>
          {value}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingVertical: 0,
    paddingRight: spacing.ms,
  },
  grow: { flex: 1 },
  divider: { marginLeft: ICON_SIZE + spacing.ms },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.ms,
    paddingVertical: spacing.ms,
  },
});
