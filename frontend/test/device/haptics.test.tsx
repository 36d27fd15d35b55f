import { nativeState } from '../fakes/nativeModules';
import { pressControl } from '../input';
import { renderOnDevice } from './renderOnDevice';

test.each([
  ['stage-tap', 'light'],
  ['stage-next', 'medium'],
])('%s gives a %s impact', async (testId, expectedStyle) => {
  await renderOnDevice();
  await pressControl(testId);
  expect(nativeState.hapticStyles).toEqual([expectedStyle]);
});
