import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { Icon } from '@/components/common/Icon';
import { SectionTitle } from '@/components/common/SectionTitle';
import { Touchable } from '@/components/common/Touchable';
import { radii, spacing, themes } from '@/constants/theme';
import { SIMULATION_CHOICES, useSimulation, type Simulation } from './simulation';

/** A tab on the left edge that opens the choice of fakes. */
export function DevMenu(): ReactElement {
  const simulation = useSimulation();
  const [isOpen, setIsOpen] = useState(false);

  if (!isOpen) {
    return (
      <Touchable aria-label="Dev menu" onPress={() => setIsOpen(true)} style={styles.tab}>
        <Icon name="construct" size={12} color="onSolid" />
      </Touchable>
    );
  }

  return (
    <Card style={styles.panel}>
      <ScrollView>
        {Object.entries(SIMULATION_CHOICES).map(([name, choices]) => (
          <View key={name}>
            <SectionTitle title={name} />
            <View style={styles.choices}>
              {choices.map((choice) => (
                <Chip
                  key={choice}
                  label={choice}
                  isSelected={simulation[name as keyof Simulation] === choice}
                  onPress={() => useSimulation.setState({ [name]: choice })}
                />
              ))}
            </View>
          </View>
        ))}
      </ScrollView>
      <Button label="Close" onPress={() => setIsOpen(false)} />
    </Card>
  );
}

const { colors } = themes.light;

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    top: '40%',
    left: 0,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderTopRightRadius: radii.control,
    borderBottomRightRadius: radii.control,
    backgroundColor: colors.neutralFill,
  },
  panel: {
    position: 'absolute',
    top: '10%',
    left: spacing.md,
    right: spacing.md,
    maxHeight: '80%',
    gap: spacing.md,
    boxShadow: `0 4px 32px ${colors.shadow}`,
  },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
