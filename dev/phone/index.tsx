import { registerRootComponent } from 'expo';
import { createDeviceServices } from '@/native/createDeviceServices';
import { DevApp } from '../DevApp';

const services = createDeviceServices();

registerRootComponent(() => <DevApp realServices={services} hasMenu />);
