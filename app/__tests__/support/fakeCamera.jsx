import { act, waitFor } from '@testing-library/react-native';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

/** A mounted preview has the test id `camera-<subject>`. Set `permission` to script the user. */
export function createFakeCamera() {
  let pictureCount = 0;

  function Preview({ ref, ...props }) {
    const reportReady = useEffectEvent(() => props.onReady?.());
    useImperativeHandle(ref, () => ({ takePicture: camera.takePicture }));

    useEffect(() => {
      reportReady();
    }, []);

    useEffect(() => {
      camera.previewProps = props;
      return () => {
        camera.previewProps = null;
      };
    });

    return <View testID={`camera-${props.subject}`} />;
  }

  const camera = {
    Preview,
    permission: 'granted',
    previewProps: null,
    getPermission: async () => camera.permission,
    requestPermission: jest.fn(async () => camera.permission),
    takePicture: jest.fn(async () => {
      pictureCount += 1;
      return { uri: `file:///cache/picture-${pictureCount}.jpg`, width: 3000, height: 4000 };
    }),

    async scanBarcode(data) {
      await waitFor(() => expect(camera.previewProps?.onBarcode).toBeTruthy());
      await act(async () => {
        camera.previewProps.onBarcode(data);
      });
    },
  };
  return camera;
}
