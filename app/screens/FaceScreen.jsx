import { useTranslation } from 'react-i18next';
import { FaceChallenge } from '../components/face/FaceChallenge';
import { FaceFailure } from '../components/face/FaceFailure';
import { FaceIntroduction } from '../components/face/FaceIntroduction';
import { FaceLockout } from '../components/face/FaceLockout';
import { useFaceCheck } from '../hooks/useFaceCheck';
import { useSession } from '../hooks/useSession';

export function FaceScreen() {
  const { t } = useTranslation();
  const { accessStage, store } = useSession();
  const isEnrollment = accessStage === 'face_enrollment';
  const faceCheck = useFaceCheck(isEnrollment);

  if (faceCheck.lockoutSeconds > 0) return <FaceLockout seconds={faceCheck.lockoutSeconds} />;

  if (faceCheck.phase === 'introduction') {
    const checkPurpose = store ? 'renewal' : 'check';
    return (
      <FaceIntroduction
        purpose={isEnrollment ? 'enrollment' : checkPurpose}
        isCameraDenied={faceCheck.isCameraDenied}
        onStart={faceCheck.startChallenge}
      />
    );
  }

  if (faceCheck.phase === 'failed') {
    return <FaceFailure failure={faceCheck.failure} onRetry={faceCheck.startChallenge} />;
  }

  return (
    <FaceChallenge
      title={isEnrollment ? t('face.enrollmentTitle') : t('face.checkTitle')}
      faceCheck={faceCheck}
    />
  );
}
