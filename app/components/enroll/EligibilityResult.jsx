import { useTranslation } from 'react-i18next';
import { describeError } from '../../localization/describeError';
import { TextButton } from '../common';
import { ResultView } from './ResultView';

const APPEARANCES = {
  checking: { tone: 'brand' },
  eligible: { tone: 'success', icon: 'checkmark' },
  deferred: { tone: 'warning', icon: 'cloud-offline-outline' },
  duplicate_draft: { tone: 'warning', icon: 'copy-outline' },
  already_enrolled: { tone: 'danger', icon: 'copy-outline' },
  blocklisted: { tone: 'danger', icon: 'ban-outline' },
  unknown_model: { tone: 'danger', icon: 'help' },
};

/** Takes the `result` and `reason` of useEligibility. */
export function EligibilityResult({ result, reason, onRetry }) {
  const { t } = useTranslation();
  if (result === 'ineligible') {
    return <ResultView {...APPEARANCES[reason]} {...describeError({ reason }, t)} />;
  }
  return (
    <ResultView
      {...APPEARANCES[result]}
      title={t(`enroll.eligibility.results.${result}.title`)}
      message={t(`enroll.eligibility.results.${result}.message`)}
    >
      {result === 'deferred' && onRetry && (
        <TextButton icon="refresh" label={t('common.checkAgain')} onPress={onRetry} />
      )}
    </ResultView>
  );
}
