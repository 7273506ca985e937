import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { App } from '@/App';
import type { AppServices } from '@/contexts/AppServices';
import { DevMenu } from './DevMenu';
import { applySimulation, useSimulation } from './simulation';

interface DevAppProps {
  realServices: AppServices;
  hasMenu: boolean;
}

/** Restarts the app with other services whenever the simulation changes. */
export function DevApp({ realServices, hasMenu }: DevAppProps): ReactElement {
  const simulation = useSimulation();
  const services = useMemo(
    () => applySimulation(realServices, simulation),
    [realServices, simulation],
  );
  return (
    <View style={styles.root}>
      <App key={JSON.stringify(simulation)} services={services} />
      {hasMenu && <DevMenu />}
    </View>
  );
}

const styles = StyleSheet.create({
  // A desktop browser shows the app at a phone's width.
  root: { flex: 1, maxWidth: 480, width: '100%', marginHorizontal: 'auto', overflow: 'hidden' },
});
