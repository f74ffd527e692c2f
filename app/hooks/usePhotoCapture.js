import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectOpenDraft } from '../redux/draftSelectors';
import { addPhoto } from '../redux/draftThunks';
import { getEmptyPhotoKinds } from '../utils/getEmptyPhotoKinds';
import { useServices } from './useServices';
import { useSubmit } from './useSubmit';

/** Takes the open draft's photos. Each capture moves to the next empty kind, or closes the screen. */
export function usePhotoCapture(initialKind) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { haptics } = useServices();
  const { id: draftId, photos = {} } = useSelector(selectOpenDraft) ?? {};
  const cameraRef = useRef(null);
  const [kind, setKind] = useState(initialKind);
  const [isPreviewing, setIsPreviewing] = useState(initialKind in photos);

  // A screen over the camera can discard the draft, or validate another store.
  useEffect(() => {
    if (isFocused && !draftId) navigation.goBack();
  }, [draftId, isFocused, navigation]);

  function selectKind(nextKind) {
    if (capture.error) capture.reset();
    setKind(nextKind);
    setIsPreviewing(nextKind in photos);
  }

  function keepPhoto() {
    const nextKind = getEmptyPhotoKinds(photos).find((emptyKind) => emptyKind !== kind);
    if (!nextKind && navigation.isFocused()) navigation.goBack();
    else selectKind(nextKind ?? kind);
  }

  const capture = useSubmit({
    async mutationFn() {
      const picture = await cameraRef.current.takePicture();
      haptics.playTap();
      await dispatch(addPhoto(draftId, kind, picture));
    },
    onSuccess: keepPhoto,
  });

  return {
    cameraRef,
    photos,
    kind,
    isPreviewing,
    isCapturing: capture.isPending,
    error: capture.error,
    takePhoto: capture.submit,
    selectKind,
    keepPhoto,
    retakePhoto: () => setIsPreviewing(false),
  };
}
