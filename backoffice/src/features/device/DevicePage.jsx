import { hasCompletedEnrollment } from '@tenlo/domain/devices';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { Page, PageColumns } from '../../components/layout/Page';
import { PendingDetailPage } from '../../components/layout/PendingDetailPage';
import { useDialog } from '../../hooks/useDialog';
import { DeviceStatusTag, formatModelName } from '../devices/deviceDisplay';
import { CommandsPanel } from './CommandsPanel';
import { DeviceActions } from './DeviceActions';
import { DeviceDetailsPanel } from './DeviceDetailsPanel';
import { DeviceHistoryPanel } from './DeviceHistoryPanel';
import { DeviceNotices } from './DeviceNotices';
import { useDevice } from './deviceQueries';
import { PhotosPanel } from './PhotosPanel';

export function DevicePage() {
  const { t } = useTranslation();
  const query = useDevice(useParams().deviceId);
  const { dialog, openDialog } = useDialog();
  const parent = { path: '/devices', label: t('devices.title') };
  const device = query.data;
  if (!device) return <PendingDetailPage query={query} title={t('device.title')} parent={parent} />;

  const openDeviceDialog = (Component, props) => openDialog(Component, { device, ...props });
  const isEnrolled = hasCompletedEnrollment(device.status);
  const showsPhotos = device.status !== 'rejected' || device.photos.length > 0;

  return (
    <Page
      key={device.id}
      title={formatModelName(device)}
      badge={
        <span role="status">
          <DeviceStatusTag status={device.status} />
        </span>
      }
      parent={parent}
      actions={<DeviceActions device={device} openDialog={openDeviceDialog} />}
    >
      <DeviceNotices device={device} openDialog={openDeviceDialog} />
      <PageColumns
        aside={
          <>
            <DeviceDetailsPanel
              device={device}
              isEditable={isEnrolled}
              openDialog={openDeviceDialog}
            />
            {showsPhotos && <PhotosPanel device={device} openDialog={openDeviceDialog} />}
          </>
        }
      >
        {isEnrolled && <CommandsPanel device={device} openDialog={openDeviceDialog} />}
        <DeviceHistoryPanel device={device} />
      </PageColumns>
      {dialog}
    </Page>
  );
}
