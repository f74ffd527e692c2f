import {
  banOutline,
  gridOutline,
  hardwareChipOutline,
  keyOutline,
  mailOutline,
  peopleOutline,
  phonePortraitOutline,
  receiptOutline,
  storefrontOutline,
  trashOutline,
} from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';
import logoUrl from '../assets/logo.svg';
import { Icon } from '../components/display/Icon';
import { TruncatedText } from '../components/display/values';
import { useSession } from '../features/session/useSession';
import { AccountMenu } from './AccountMenu';
import styles from './Sidebar.module.css';

const NAVIGATION_ITEMS = [
  { path: '/', icon: gridOutline, labelKey: 'overview.title' },
  { path: '/devices', icon: phonePortraitOutline, labelKey: 'devices.title' },
  { path: '/employees', icon: peopleOutline, labelKey: 'employees.title' },
  { path: '/invitations', icon: mailOutline, labelKey: 'invitations.title' },
  { path: '/stores', icon: storefrontOutline, labelKey: 'stores.title' },
  { path: '/roles', icon: keyOutline, labelKey: 'roles.title' },
  { path: '/models', icon: hardwareChipOutline, labelKey: 'models.title' },
  { path: '/blocklist', icon: banOutline, labelKey: 'blocklist.title' },
  { path: '/deletion-requests', icon: trashOutline, labelKey: 'deletions.title' },
  { path: '/audit-log', icon: receiptOutline, labelKey: 'audit.title' },
];

export function Sidebar({ onNavigate }) {
  const { t } = useTranslation();

  return (
    <div className={styles.sidebar}>
      <Brand />
      <nav className={styles.navigation}>
        {NAVIGATION_ITEMS.map(({ path, icon, labelKey }) => (
          <NavLink key={path} className={styles.link} to={path} onClick={onNavigate}>
            <Icon icon={icon} />
            {t(labelKey)}
          </NavLink>
        ))}
      </nav>
      <AccountMenu onNavigate={onNavigate} />
    </div>
  );
}

export function Brand() {
  const { company } = useSession();

  return (
    <div className={styles.brand}>
      <img src={logoUrl} alt="" width={36} height={36} />
      <div>
        <strong>Tenlo</strong>
        <TruncatedText>{company.name}</TruncatedText>
      </div>
    </div>
  );
}
