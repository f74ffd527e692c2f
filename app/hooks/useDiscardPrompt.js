import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { selectDraft } from '../redux/draftSelectors';
import { hasPhotos } from '../utils/hasPhotos';
import { useDraftActions } from './useDraftActions';

/** Discards a draft, after asking if it has photos to lose. `sheetProps` go to a DiscardSheet. */
export function useDiscardPrompt() {
  const { discardDraft } = useDraftActions();
  const [draftId, setDraftId] = useState(null);
  // The sheet closes by itself if the server confirms the draft meanwhile.
  const promptedDraft = useSelector((state) => selectDraft(state, draftId));
  const closePrompt = () => setDraftId(null);

  function requestDiscard(draft) {
    Keyboard.dismiss();
    if (hasPhotos(draft)) setDraftId(draft.id);
    else discardDraft(draft);
  }

  function confirmDiscard() {
    closePrompt();
    return discardDraft(promptedDraft);
  }

  return {
    requestDiscard,
    sheetProps: {
      visible: promptedDraft !== undefined,
      onConfirm: confirmDiscard,
      onClose: closePrompt,
    },
  };
}
