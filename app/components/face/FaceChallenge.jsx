import { CHALLENGE_STEPS } from '@tenlo/domain/face';
import { useFaceChallenge } from '../../hooks/useFaceChallenge';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { CameraPreview, DarkSurface, ErrorNotice, Icon, Screen, Spinner, TopBar } from '../common';
import { ChallengePrompt } from './ChallengePrompt';
import { ChallengeSteps } from './ChallengeSteps';
import { FaceOval } from './FaceOval';
import { PrivacyNote } from './PrivacyNote';

/** The `challenge`, `checking` and `passed` phases of `faceCheck`. */
export function FaceChallenge({ title, faceCheck }) {
  const { phase, accessUpdate, submitFrames, reportError, cancelChallenge } = faceCheck;
  const { cameraRef, stepIndex, progress, stepDurationMs, startCapture } = useFaceChallenge({
    onFrames: submitFrames,
    onError: reportError,
  });
  const isCapturing = phase === 'challenge';
  const promptName = isCapturing ? CHALLENGE_STEPS[stepIndex] : phase;

  // Once the frames are sent, the attempt counts and cannot be cancelled.
  const handleBack = isCapturing ? cancelChallenge : undefined;
  useHardwareBack(() => handleBack?.());

  const footer = accessUpdate.error ? (
    <ErrorNotice error={accessUpdate.error} onRetry={accessUpdate.submit} />
  ) : (
    <PrivacyNote />
  );

  return (
    <DarkSurface>
      <Screen header={<TopBar title={title} onBack={handleBack} />} footer={footer}>
        <FaceOval
          progress={isCapturing ? progress : 1}
          durationMs={stepDurationMs}
          tone={phase === 'passed' ? 'success' : 'brand'}
        >
          {isCapturing && (
            <CameraPreview
              ref={cameraRef}
              subject="face"
              onReady={startCapture}
              onError={reportError}
            />
          )}
          {phase === 'checking' && <Spinner size="large" />}
          {phase === 'passed' && <Icon name="checkmark-circle" size={104} color="success" />}
        </FaceOval>
        <ChallengePrompt key={promptName} name={promptName} />
        <ChallengeSteps completedCount={isCapturing ? stepIndex : CHALLENGE_STEPS.length} />
      </Screen>
    </DarkSurface>
  );
}
