import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { useTheme } from '@/contexts/ThemeContext';
import { ListRow } from './ListRow';

interface ToggleRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, for touch and for screen readers. */
export function ToggleRow({ value, onChange, ...rowProps }: ToggleRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      onPress={() => onChange(!value)}
      accessory={
        <View aria-hidden style={styles.indicator}>
          <Switch value={value} color={colors.accent} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
