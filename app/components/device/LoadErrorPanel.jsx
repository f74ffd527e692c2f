import { useTranslation } from 'react-i18next';
import { Button, ErrorView, Panel } from '../common';

export function LoadErrorPanel({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <Panel>
      <ErrorView error={error}>
        <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
      </ErrorView>
    </Panel>
  );
}
