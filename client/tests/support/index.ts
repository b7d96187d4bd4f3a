export * from '../../../dev/test-api';
export { createFakeDevice, type FakeDevice } from './fakes/fake-device';
export {
  confirmDialog,
  pickDate,
  pickTime,
  pressButton,
  selectTab,
  toggleSwitch,
  typeText,
} from './interactions';
export { renderApp, renderComponent } from './render-app';
export { delayResponses, failRequests, hangRequests, restoreRequests } from './requests';
export { setUpTestServer, testNow } from './test-server';
