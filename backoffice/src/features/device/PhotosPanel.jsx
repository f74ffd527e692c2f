import { PHOTO_KINDS, getMissingPhotoKinds, getPhotoPath } from '@tenlo/domain/devices';
import { imageOutline } from 'ionicons/icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildApiUrl } from '../../api/sendRequest';
import { ToggleGroup } from '../../components/controls/ToggleGroup';
import { Dialog } from '../../components/dialogs/Dialog';
import { Icon } from '../../components/display/Icon';
import { Panel } from '../../components/display/Panel';
import { Imei } from '../../components/display/values';
import { formatModelName } from '../devices/deviceDisplay';
import styles from './PhotosPanel.module.css';

export function PhotosPanel({ device, openDialog }) {
  const { t } = useTranslation();
  const missingKinds = getMissingPhotoKinds(device.photos);

  return (
    <Panel title={t('device.photos.title')} isPadded>
      <div className={styles.thumbnails}>
        {PHOTO_KINDS.map((kind) => (
          <button
            key={kind}
            type="button"
            className={styles.thumbnail}
            disabled={missingKinds.includes(kind)}
            onClick={() => openDialog(PhotoDialog, { initialKind: kind })}
          >
            {missingKinds.includes(kind) ? (
              <span className={styles.frame}>{t('device.photos.missing')}</span>
            ) : (
              <Photo device={device} kind={kind} size="thumbnail" alt="" />
            )}
            {t(`device.photos.kinds.${kind}`)}
          </button>
        ))}
      </div>
    </Panel>
  );
}

function PhotoDialog({ device, initialKind, onClose }) {
  const { t } = useTranslation();
  const [kind, setKind] = useState(initialKind);
  const missingKinds = getMissingPhotoKinds(device.photos);
  const options = PHOTO_KINDS.filter((value) => !missingKinds.includes(value)).map((value) => ({
    value,
    label: t(`device.photos.kinds.${value}`),
  }));

  return (
    <Dialog
      isWide
      icon={imageOutline}
      title={t('device.photos.title')}
      description={
        <>
          {formatModelName(device)} · <Imei value={device.imei} />
        </>
      }
      onClose={onClose}
    >
      <div className={styles.viewer}>
        <Photo
          key={kind}
          device={device}
          kind={kind}
          alt={t(`device.photos.kinds.${kind}`)}
          errorText={t('device.photos.loadFailed')}
        />
        <ToggleGroup
          variant="segments"
          label={t('device.photos.title')}
          options={options}
          value={kind}
          onChange={setKind}
        />
      </div>
    </Dialog>
  );
}

function Photo({ device, kind, size, alt, errorText }) {
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <span className={styles.frame}>
        <Icon icon={imageOutline} size="large" />
        {errorText}
      </span>
    );
  }
  return (
    <img
      className={styles.frame}
      src={buildApiUrl(getPhotoPath(device.id, kind), { size })}
      alt={alt}
      onError={() => setHasFailed(true)}
    />
  );
}
