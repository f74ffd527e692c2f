import { checkmark, hardwareChipOutline, mailOutline, storefrontOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Button } from '../../components/controls/Button';
import { IconTile } from '../../components/display/Icon';
import { Panel } from '../../components/display/Panel';
import { ListRow, RowList } from '../../components/display/RowList';
import { Tag } from '../../components/display/Tag';
import { Hint } from '../../components/display/values';
import styles from './OverviewPage.module.css';

export function SetupChecklist({ setup, onAddStore, onInvite }) {
  const { t } = useTranslation();
  const steps = [
    {
      name: 'store',
      icon: storefrontOutline,
      isDone: setup.hasStore,
      buttonProps: { onClick: onAddStore },
    },
    {
      name: 'models',
      icon: hardwareChipOutline,
      isDone: setup.hasModels,
      buttonProps: { as: Link, to: '/models' },
    },
    {
      name: 'invitation',
      icon: mailOutline,
      isDone: setup.hasInvitation,
      buttonProps: { onClick: onInvite },
    },
  ];
  const nextStep = steps.find((step) => !step.isDone);
  if (!nextStep) return null;

  const progress = {
    doneCount: steps.filter((step) => step.isDone).length,
    stepCount: steps.length,
  };

  return (
    <Panel
      title={t('overview.setup.title')}
      description={t('overview.setup.description')}
      action={<Hint>{t('overview.setup.progress', progress)}</Hint>}
    >
      <RowList>
        {steps.map((step) => (
          <ListRow
            key={step.name}
            leading={<IconTile icon={step.icon} tone={step.isDone ? 'success' : 'brand'} />}
            title={t(`overview.setup.steps.${step.name}.title`)}
            detail={t(`overview.setup.steps.${step.name}.detail`)}
          >
            {step.isDone ? (
              <Tag tone="success" icon={checkmark}>
                {t('common.done')}
              </Tag>
            ) : (
              <Button
                className={styles.stepButton}
                variant={step === nextStep ? 'primary' : 'secondary'}
                {...step.buttonProps}
              >
                {t(`overview.setup.steps.${step.name}.action`)}
              </Button>
            )}
          </ListRow>
        ))}
      </RowList>
    </Panel>
  );
}
