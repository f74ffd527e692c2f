import { useTranslation } from 'react-i18next';
import { Outlet, ScrollRestoration } from 'react-router';
import styles from './AppLayout.module.css';
import { NavigationDrawer } from './NavigationDrawer';
import { Brand, Sidebar } from './Sidebar';
import { StaleDataNotice } from './StaleDataNotice';
import { useNavigationFocus } from './useNavigationFocus';

export function AppLayout() {
  const { t } = useTranslation();
  const contentRef = useNavigationFocus();

  return (
    <div className={styles.layout}>
      <a className={styles.skipLink} href="#content">
        {t('shell.skipToContent')}
      </a>
      <aside className={styles.sidebar}>
        <Sidebar />
      </aside>
      <header className={styles.topBar}>
        <NavigationDrawer />
        <Brand />
      </header>
      <main ref={contentRef} id="content" className={styles.content} tabIndex={-1}>
        <StaleDataNotice />
        <Outlet />
      </main>
      {/* Every page load starts with the same `key`, and would inherit the last one's position. */}
      <ScrollRestoration getKey={({ key }) => `${performance.timeOrigin}:${key}`} />
    </div>
  );
}
