import { chevronExpand, logOutOutline, personCircleOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { Menu, MenuItem } from '../components/controls/Menu';
import { Avatar } from '../components/display/Avatar';
import { Icon } from '../components/display/Icon';
import { Summary } from '../components/display/Summary';
import { TruncatedText } from '../components/display/values';
import { useSession, useSignOut } from '../features/session/useSession';
import { PreferenceMenuItems } from '../preferences/PreferenceMenuItems';
import styles from './Sidebar.module.css';

export function AccountMenu({ onNavigate }) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { user } = useSession();
  const signOut = useSignOut();

  function openAccountPage() {
    navigate(`/employees/${user.id}`);
    onNavigate?.();
  }

  const trigger = (
    <button type="button" className={styles.account}>
      <Summary
        leading={<Avatar name={user.name} />}
        title={<TruncatedText>{user.name}</TruncatedText>}
        detail={<TruncatedText>{user.email}</TruncatedText>}
      />
      <Icon icon={chevronExpand} size="small" />
    </button>
  );

  return (
    <Menu trigger={trigger} side="top" align="start">
      <PreferenceMenuItems />
      <MenuItem
        icon={personCircleOutline}
        label={t('shell.myAccount')}
        onSelect={openAccountPage}
      />
      <MenuItem
        icon={logOutOutline}
        label={t('session.signOut')}
        onSelect={() => signOut.mutate()}
      />
    </Menu>
  );
}
