import { useBeforeUnload, useBlocker } from 'react-router';
import { DiscardDialog } from './DiscardDialog';

/** Asks before leaving the page, for as long as it is mounted. */
export function NavigationGuard() {
  const blocker = useBlocker(isLeavingPage);
  useBeforeUnload(requestUnloadConfirmation);

  if (blocker.state !== 'blocked') return null;
  return <DiscardDialog onDiscard={() => blocker.proceed()} onClose={() => blocker.reset()} />;
}

function isLeavingPage({ currentLocation, nextLocation }) {
  return currentLocation.pathname !== nextLocation.pathname;
}

function requestUnloadConfirmation(event) {
  event.preventDefault();
}
