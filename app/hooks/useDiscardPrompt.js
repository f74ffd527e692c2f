import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDraftActions } from './useDraftActions';

/** Discards a draft, after asking if it has photos to lose. `sheetProps` go to a DiscardSheet. */
export function useDiscardPrompt() {
  const { discardDraft } = useDraftActions();
  const [promptedDraft, setPromptedDraft] = useState(null);
  const closePrompt = () => setPromptedDraft(null);

  function requestDiscard(draft) {
    Keyboard.dismiss();
    if (Object.keys(draft.photos).length > 0) setPromptedDraft(draft);
    else discardDraft(draft);
  }

  function confirmDiscard() {
    closePrompt();
    return discardDraft(promptedDraft);
  }

  return {
    requestDiscard,
    sheetProps: {
      visible: promptedDraft !== null,
      onConfirm: confirmDiscard,
      onClose: closePrompt,
    },
  };
}
