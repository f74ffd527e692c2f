import { alertCircle, cloudOffline, link, time } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { getDeviceAlerts } from './getDeviceAlerts';

const ALERT_STYLES = {
  command_pending: { tone: 'warning', icon: time },
  command_failed: { tone: 'danger', icon: alertCircle },
  command_expired: { tone: 'danger', icon: alertCircle },
  never_connected: { tone: 'warning', icon: link },
  out_of_contact: { tone: 'warning', icon: cloudOffline },
};

/** The alerts of `device` as `{ name, tone, icon, title, message }`. */
export function useDeviceAlerts(device) {
  const { t } = useTranslation();
  const commandName =
    device.lastStatusCommand && t(`commands.types.${device.lastStatusCommand.type}.name`);

  return getDeviceAlerts(device, new Date()).map((name) => ({
    name,
    ...ALERT_STYLES[name],
    title: t(`device.alerts.${name}.title`, { command: commandName }),
    message: t(`device.alerts.${name}.message`),
  }));
}
