import { registerRootComponent } from 'expo';
import { DevApp } from '../DevApp';
import { SIMULATION_CHOICES, useSimulation } from '../simulation';
import { createBrowserServices } from './createBrowserServices';
import { enableWheelZoom } from './enableWheelZoom';
import { simulateFontScale } from './simulateFontScale';

// The URL selects the initial fakes, as in `?connection=offline&location=denied&menu=hidden`.
const parameters = new URLSearchParams(window.location.search);
for (const [name, choices] of Object.entries(SIMULATION_CHOICES)) {
  const choice = choices.find((candidate) => candidate === parameters.get(name));
  if (choice) useSimulation.setState({ [name]: choice });
}

simulateFontScale(Number(parameters.get('fontScale')) || 1);
enableWheelZoom();

const services = createBrowserServices();

registerRootComponent(() => (
  <DevApp realServices={services} hasMenu={parameters.get('menu') !== 'hidden'} />
));
