import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createNativeServices } from '../../src/native/createNativeServices';
import { registerApp } from '../../src/native/registerApp';
import { FakeBillingService } from '../FakeBillingService';

const services = createNativeServices();
// Like a real store, the fake keeps its purchases apart from the app's records.
const billingService = new FakeBillingService({
  clock: services.clock,
  keyValueStore: createAsyncStorage('fake-store'),
});

registerApp({ ...services, billingService });
