import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { pressButton } from '../support/interactions';
import { openDeviceDetail, pullToRefresh } from '../support/inventoryFactories';

function queryThumbnail(name) {
  return within(screen.getByLabelText(`View photo: ${name}`)).UNSAFE_queryByType(Image);
}

test('opens a photo with the bearer token', async () => {
  const { device, employee, services } = await openDeviceDetail();

  await pressButton('View photo: Box');

  expect((await screen.findByLabelText('Photo: Box')).props.source).toMatchObject([
    {
      uri: `${services.apiUrl}/devices/${device.id}/photos/box`,
      headers: { Authorization: `Bearer ${employee.token}` },
    },
  ]);
});

test('shows the next photo after a swipe', async () => {
  await openDeviceDetail();
  await pressButton('View photo: Front');
  await screen.findByLabelText('Photo: Front');

  fireGestureHandler(getByGestureTestId('photo-drag'), [{ translationX: -120 }]);

  expect(await screen.findByLabelText('Photo: Back')).toBeOnTheScreen();
});

test('loads a failed photo again on Retry', async () => {
  await openDeviceDetail();
  await pressButton('View photo: Box');
  fireEvent(await screen.findByLabelText('Photo: Box'), 'error', {
    nativeEvent: { error: 'timeout' },
  });

  await pressButton('Retry');

  expect(await screen.findByLabelText('Photo: Box')).toBeOnTheScreen();
});

test('marks the thumbnail of the photo on screen as checked', async () => {
  await openDeviceDetail();

  await pressButton('View photo: Box');

  expect(await screen.findByRole('radio', { checked: true })).toHaveAccessibleName(
    'View photo: Box',
  );
});

test('keeps the pinched point in position while zooming', async () => {
  await openDeviceDetail();
  await pressButton('View photo: Box');
  const zoomedView = await screen.findByTestId('photo-zoom');
  fireEvent(zoomedView, 'layout', { nativeEvent: { layout: { width: 400, height: 600 } } });
  const topLeftPinch = { focalX: 0, focalY: 0 };

  fireGestureHandler(
    getByGestureTestId('photo-pinch'),
    [1, 1, 2, 2].map((scale) => ({ ...topLeftPinch, scale })),
  );

  await waitFor(() =>
    expect(zoomedView).toHaveAnimatedStyle({
      transform: [{ translateX: 200 }, { translateY: 300 }, { scale: 2 }],
    }),
  );
});

test('keeps photos out of the disk cache', async () => {
  await openDeviceDetail();

  expect(queryThumbnail('Box').props.cachePolicy).toBe('memory');
});

test('loads a failed thumbnail again after a pull to refresh', async () => {
  await openDeviceDetail();
  fireEvent(queryThumbnail('Box'), 'error');

  pullToRefresh();

  await waitFor(() => expect(queryThumbnail('Box')).not.toBeNull());
});
