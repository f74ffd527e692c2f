import { useMutation } from '@tanstack/react-query';
import { checkmark, copyOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

export function CopyButton({ text, ...props }) {
  const { t } = useTranslation();
  const copy = useMutation({ mutationFn: () => navigator.clipboard.writeText(text) });
  const labels = { success: t('common.copied'), error: t('common.copyFailed') };

  return (
    <Button
      icon={copy.isSuccess ? checkmark : copyOutline}
      aria-live="polite"
      onClick={() => copy.mutate()}
      {...props}
    >
      {labels[copy.status] ?? t('common.copy')}
    </Button>
  );
}
