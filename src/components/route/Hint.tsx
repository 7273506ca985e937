import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import type { IconName } from '@/components/common/Icon';
import { InlineIcon } from '@/components/common/InlineIcon';
import type { ColorName } from '@/constants/theme';

interface HintProps {
  icon: IconName;
  text: string;
  color?: ColorName;
}

export function Hint({ icon, text, color = 'textSecondary' }: HintProps): ReactElement {
  return (
    <View style={styles.row}>
      <InlineIcon name={icon} size={16} color={color} />
      <AppText variant="detail" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  text: { flexShrink: 1 },
});
