import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Overrides `color` with a value from data, such as a line or category color. */
  colorValue?: string;
}

/** Decorative: screen readers skip it, so the enclosing control carries the label. */
export function Icon({ name, size = 20, color = 'text', colorValue }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colorValue ?? colors[color]} aria-hidden />;
}
