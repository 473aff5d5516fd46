import { registerRootComponent } from 'expo';
import { createNativeServices } from './src/platform/native/create-native-services';
import { createStoreBilling } from './src/platform/native/store-billing';
import { Root } from './src/root';

const services = { ...createNativeServices(), billing: createStoreBilling() };

registerRootComponent(() => <Root services={services} />);
