import { createNativeServices } from '@kids-stem/mobile/src/platform/native/create-native-services';
import { Root } from '@kids-stem/mobile/src/root';
import { registerRootComponent } from 'expo';
import { FakeBilling } from '../billing/fake-billing';

const services = { ...createNativeServices(), billing: new FakeBilling() };

registerRootComponent(() => <Root services={services} />);
