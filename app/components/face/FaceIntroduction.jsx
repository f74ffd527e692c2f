import { useTranslation } from 'react-i18next';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { AccountBar } from '../account/AccountBar';
import { Button, Introduction, ListRow, Panel, PermissionSteps, Screen } from '../common';
import { PosesPanel } from './PosesPanel';
import { PrivacyNote } from './PrivacyNote';

const TIP_ICONS = { light: 'sunny-outline', uncover: 'glasses-outline' };

/** `purpose` is `enrollment`, `check`, or `renewal` for a check that expired during use. */
export function FaceIntroduction({ purpose, isCameraDenied, onStart }) {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const footer = (
    <>
      <PrivacyNote />
      <Button icon="camera-outline" label={t('face.start')} onPress={onStart} />
    </>
  );

  return (
    <Screen header={<AccountBar />} footer={footer}>
      <Introduction
        icon="scan-outline"
        title={t(`face.introduction.${purpose}.title`)}
        message={!isCameraDenied && t(`face.introduction.${purpose}.message`)}
      />
      {isCameraDenied ? (
        <PermissionSteps kind="camera" />
      ) : (
        <>
          <PosesPanel />
          <Panel dividers="tile">
            {Object.entries(TIP_ICONS).map(([tip, icon]) => (
              <ListRow
                key={tip}
                compact={isShortWindow}
                icon={icon}
                title={t(`face.tips.${tip}.title`)}
                subtitle={t(`face.tips.${tip}.message`)}
              />
            ))}
          </Panel>
        </>
      )}
    </Screen>
  );
}
