import { useSession } from '../hooks/useSession';
import { ConsentScreen } from '../screens/ConsentScreen';
import { FaceApprovalScreen } from '../screens/FaceApprovalScreen';
import { FaceScreen } from '../screens/FaceScreen';
import { StoreSelectionScreen } from '../screens/StoreSelectionScreen';

const SCREENS_BY_STAGE = {
  consent: ConsentScreen,
  face_approval: FaceApprovalScreen,
  face_enrollment: FaceScreen,
  face_check: FaceScreen,
  store_selection: StoreSelectionScreen,
};

/** One route for every stage before `ready`, so that the tabs never show between two steps. */
export function VerificationStep() {
  const { accessStage } = useSession();
  const StageScreen = SCREENS_BY_STAGE[accessStage];
  return <StageScreen key={accessStage} />;
}
