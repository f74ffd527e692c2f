import { keyOutline } from 'ionicons/icons';
import { Button } from '../../components/controls/Button';

/** Starts `mutation`, which comes from `usePasskeySignIn` or `usePasskeySetup`. */
export function PasskeyButton({ mutation, ...props }) {
  return (
    <Button
      variant="primary"
      icon={keyOutline}
      isBusy={mutation.isPending}
      onClick={() => mutation.mutate()}
      {...props}
    />
  );
}
