import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { SliderTrack } from './SliderTrack';

function renderSlider() {
  const onChange = jest.fn();
  render(
    <SliderTrack
      label="Click"
      value={1}
      valueText="100%"
      range={{ min: 0, max: 1 }}
      step={0.05}
      onChange={onChange}
    />,
  );
  return onChange;
}

test('rounds the single-precision value of the native slider', () => {
  const onChange = renderSlider();
  fireEvent(screen.getByLabelText('Click'), 'valueChange', Math.fround(0.85));
  expect(onChange).toHaveBeenLastCalledWith(0.85);
});

if (Platform.OS === 'android') {
  test('a drag that misses the thumb selects the nearest step', async () => {
    const onChange = renderSlider();
    const { onLayout } = screen.UNSAFE_getByType(GestureDetector).props.children.props;
    await act(async () => onLayout({ nativeEvent: { layout: { width: 132 } } }));
    fireGestureHandler(getByGestureTestId('slider-area'), [
      { state: State.ACTIVE, x: 100 },
      { state: State.ACTIVE, x: 57 },
    ]);
    expect(onChange).toHaveBeenLastCalledWith(0.4);
  });
}
