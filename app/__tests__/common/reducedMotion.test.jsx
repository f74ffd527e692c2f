import { act, screen } from '@testing-library/react-native';
import { ReduceMotion, ReducedMotionConfig, getAnimatedStyle } from 'react-native-reanimated';
import { Sheet, Skeleton } from '../../components/common';
import { ChallengePrompt } from '../../components/face/ChallengePrompt';
import { renderComponent } from '../support/renderComponent';

// Shorter than every animation below.
const ELAPSED_MS = 80;

beforeEach(() => {
  jest.useFakeTimers();
  // ReducedMotionConfig warns that it overrides the system setting.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => jest.useRealTimers());

function renderWithMode(element, mode) {
  renderComponent(
    <>
      <ReducedMotionConfig mode={mode} />
      {element}
    </>,
  );
  act(() => jest.advanceTimersByTime(ELAPSED_MS));
}

/** The current style of the nearest animated view that is or contains the element with `role`. */
function getMotionStyle(role) {
  let view = screen.getByRole(role);
  while (!view.props.jestAnimatedStyle) view = view.parent;
  return getAnimatedStyle(view);
}

describe.each([
  ['a sheet', () => <Sheet visible title="Lock this phone?" onClose={jest.fn()} />],
  ['a liveness prompt', () => <ChallengePrompt name="blink" />],
])('%s', (_, Component) => {
  const getSlideOffset = () => getMotionStyle('heading').transform[0].translateY;

  test('slides in', () => {
    renderWithMode(<Component />, ReduceMotion.Never);

    expect(getSlideOffset()).toBeGreaterThan(0);
  });

  test('appears at once under reduced motion', () => {
    renderWithMode(<Component />, ReduceMotion.Always);

    expect(getSlideOffset()).toBe(0);
  });
});

describe('a skeleton', () => {
  test('pulses', () => {
    renderWithMode(<Skeleton />, ReduceMotion.Never);

    expect(getMotionStyle('progressbar').opacity).toBeLessThan(1);
  });

  test('does not pulse under reduced motion', () => {
    renderWithMode(<Skeleton />, ReduceMotion.Always);

    expect(getMotionStyle('progressbar').opacity).toBe(1);
  });
});
