import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { ApiError } from '@tenlo/domain/errors';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, ScrollView, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { KeyboardController } from 'react-native-keyboard-controller';
import {
  Button,
  ConfirmationSheet,
  ErrorNotice,
  Screen,
  Sheet,
  TextField,
} from '../../components/common';
import { pressHardwareBack } from '../support/renderApp';
import { renderComponent } from '../support/renderComponent';

const DEFAULT_WINDOW = Dimensions.get('window');

beforeEach(() => Dimensions.set({ window: DEFAULT_WINDOW }));

describe('Button', () => {
  test('runs once on a double tap', () => {
    const submitForm = jest.fn(() => new Promise(() => {}));
    renderComponent(<Button label="Submit" onPress={submitForm} />);

    fireEvent.press(screen.getByRole('button'));
    fireEvent.press(screen.getByRole('button'));

    expect(submitForm).toHaveBeenCalledTimes(1);
  });

  test('is busy and disabled while loading', () => {
    renderComponent(<Button label="Submit" loading />);

    expect(screen.getByRole('button', { name: 'Submit', busy: true })).toBeDisabled();
  });

  test('grows with text at 200%', () => {
    renderComponent(<Button label="Submit" />);

    expect(screen.getByText('Submit')).toHaveProp('maxFontSizeMultiplier', 2);
    expect(screen.getByRole('button')).toHaveStyle({ minHeight: 54, height: undefined });
  });
});

describe('Screen', () => {
  const getFooterOffset = () => screen.root.find(({ props }) => props.offset).props.offset;

  test('ends scrolling content above the home bar', () => {
    renderComponent(<Screen testID="content" />);

    const { contentContainerStyle } = screen.getByTestId('content').props;

    expect(StyleSheet.flatten(contentContainerStyle).paddingBottom).toBe(16 + 34);
  });

  test('keeps its header and footer inside the safe area', () => {
    renderComponent(<Screen footer={<Button label="Continue" />} />);

    expect(screen.root).toHaveStyle({ paddingTop: 47, paddingBottom: 34 });
  });

  test('scrolls its footer with the content when text at 200% would leave no room', () => {
    Dimensions.set({ window: { width: 360, height: 640, scale: 2, fontScale: 2 } });

    renderComponent(<Screen testID="content" footer={<Button label="Continue" />} />);

    expect(within(screen.getByTestId('content')).getByRole('button')).toBeOnTheScreen();
  });

  test('can keep the result under a field above the keyboard', () => {
    renderComponent(<Screen testID="content" keepVisible="result" />);

    expect(screen.getByTestId('content')).toHaveProp('bottomOffset', 136);
  });

  test('keeps a focused field above the footer that the keyboard lifts', () => {
    renderComponent(<Screen testID="content" footer={<Button label="Continue" />} />);

    fireEvent(screen.getByRole('button'), 'layout', { nativeEvent: { layout: { height: 74 } } });

    expect(screen.getByTestId('content')).toHaveProp('bottomOffset', 74 + 64);
  });

  test('lifts its footer by the keyboard height less the home bar', () => {
    renderComponent(<Screen footer={<Button label="Continue" />} />);

    expect(getFooterOffset()).toEqual({ opened: 34 });
  });

  test('lifts its footer by the keyboard height less the tab bar', () => {
    renderComponent(
      <BottomTabBarHeightContext value={90}>
        <Screen footer={<Button label="Continue" />} />
      </BottomTabBarHeightContext>,
    );

    expect(getFooterOffset()).toEqual({ opened: 90 });
  });
});

describe('Sheet', () => {
  const dragHandleDown = () =>
    fireGestureHandler(getByGestureTestId('sheet-drag'), [
      { state: State.END, translationY: 120, velocityY: 0 },
    ]);

  test.each([
    ['a press on the backdrop', () => fireEvent.press(screen.getByLabelText('Close'))],
    ['a drag down', dragHandleDown],
    ["the system's close request", pressHardwareBack],
  ])('closes on %s', async (_, dismissSheet) => {
    const onClose = jest.fn();
    renderComponent(<Sheet visible title="Lock this phone?" onClose={onClose} />);

    dismissSheet();

    await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
  });

  test('blocks touches only while it enters', async () => {
    renderComponent(<Sheet visible title="Lock this phone?" onClose={jest.fn()} />);
    const blocker = screen.getByTestId('sheet-touch-blocker');

    await waitFor(() => expect(blocker).not.toBeOnTheScreen());
  });

  test('offers no Cancel for a request that was already sent', () => {
    renderComponent(
      <ConfirmationSheet
        visible
        loading
        title="Lock this phone?"
        confirmLabel="Lock phone"
        onClose={jest.fn()}
      />,
    );

    expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  });
});

describe('Sheet with a field', () => {
  function renderForm({ isKeyboardVisible }) {
    KeyboardController.isVisible.mockReturnValue(isKeyboardVisible);
    ScrollView.prototype.scrollToEnd.mockClear();
    renderComponent(
      <Sheet visible title="Send a message" footer={<Button label="Send" />} onClose={jest.fn()}>
        <TextField label="Message" />
      </Sheet>,
    );
  }

  test('lifts its field and button by the keyboard height less the home bar', () => {
    renderForm({ isKeyboardVisible: true });

    const container = screen.UNSAFE_getByProps({
      behavior: 'padding',
      keyboardVerticalOffset: -34,
    });

    expect(within(container).getByLabelText('Message')).toBeOnTheScreen();
    expect(within(container).getByRole('button', { name: 'Send' })).toBeOnTheScreen();
  });

  test('scrolls to its field when the keyboard shortens it', () => {
    renderForm({ isKeyboardVisible: true });

    fireEvent(screen.getByLabelText('Message'), 'layout');

    expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalledTimes(1);
  });

  test('stays at its title without the keyboard', () => {
    renderForm({ isKeyboardVisible: false });

    fireEvent(screen.getByLabelText('Message'), 'layout');

    expect(ScrollView.prototype.scrollToEnd).not.toHaveBeenCalled();
  });
});

describe('errors', () => {
  test('a field gives its error to a screen reader that focuses it', () => {
    renderComponent(<TextField label="Email" error="Type the full address." />);

    expect(screen.getByLabelText('Email')).toHaveProp(
      'accessibilityHint',
      'Type the full address.',
    );
  });

  test('a field announces its error', () => {
    renderComponent(<TextField label="Email" error="Type the full address." />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Type the full address.',
    );
  });

  test('a notice announces its error', () => {
    renderComponent(<ErrorNotice error={new ApiError('network_error')} />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^No connection/),
    );
  });

  test("an unknown reason shows a general text and not the server's", () => {
    renderComponent(
      <ErrorNotice error={new ApiError('newer_reason', 'relation does not exist')} />,
    );

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(screen.queryByText(/newer_reason|relation/)).toBeNull();
  });
});
