import { DiscardSheet } from '../components/drafts/DiscardSheet';
import { EligibilityStep } from '../components/enroll/EligibilityStep';
import { ImeiStep } from '../components/enroll/ImeiStep';
import { PhotosStep } from '../components/enroll/PhotosStep';
import { ResumePrompt } from '../components/enroll/ResumePrompt';
import { ReviewStep } from '../components/enroll/ReviewStep';
import { SubmissionStatus } from '../components/enroll/SubmissionStatus';
import { useDiscardPrompt } from '../hooks/useDiscardPrompt';
import { useWizard } from '../hooks/useWizard';

const VIEWS = {
  resume: ResumePrompt,
  imei: ImeiStep,
  eligibility: EligibilityStep,
  photos: PhotosStep,
  review: ReviewStep,
  submission: SubmissionStatus,
};

export function EnrollScreen() {
  const { view, draft, ...wizard } = useWizard();
  const { requestDiscard, sheetProps } = useDiscardPrompt();
  const CurrentView = VIEWS[view];

  return (
    <>
      <CurrentView
        key={draft?.id}
        draft={draft}
        wizard={wizard}
        onDiscard={draft && (() => requestDiscard(draft))}
      />
      <DiscardSheet {...sheetProps} />
    </>
  );
}
