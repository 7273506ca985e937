import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { App } from '@/App';
import { createDeviceServices } from '@/native/createDeviceServices';

void SplashScreen.preventAutoHideAsync();

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
