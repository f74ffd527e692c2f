import { Screen } from '../components/common';

export function VerificationStep() {
  return <Screen />;
}
