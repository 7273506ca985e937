import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { SectionTitle } from '@/components/common/SectionTitle';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { radii } from '@/constants/theme';

type ChoiceSettingProps<Value extends string> = ComponentProps<typeof SegmentedControl<Value>> & {
  title: string;
};

export function ChoiceSetting<Value extends string>({
  title,
  ...controlProps
}: ChoiceSettingProps<Value>): ReactElement {
  return (
    <View>
      <SectionTitle title={title} />
      <Card style={styles.track}>
        <SegmentedControl {...controlProps} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: 0, borderRadius: radii.pill },
});
