import { languageOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import logoUrl from '../../assets/logo.svg';
import { PreferenceMenuItems } from '../../preferences/PreferenceMenuItems';
import { Button } from '../controls/Button';
import { Menu } from '../controls/Menu';
import { IconTile } from '../display/Icon';
import styles from './StandalonePage.module.css';

/** A page without navigation: one centred card. */
export function StandalonePage({ icon, tone = 'brand', title, message, footnote, children }) {
  const { t, i18n } = useTranslation();

  return (
    <div className={styles.page}>
      <title>{`${title} · Tenlo`}</title>
      <header className={styles.brand}>
        <img src={logoUrl} alt="" width={48} height={48} />
        <div>
          <strong>Tenlo</strong>
          {t('shell.productName')}
        </div>
      </header>
      <main className={styles.card}>
        <IconTile icon={icon} tone={tone} size="large" />
        <h1>{title}</h1>
        <p>{message}</p>
        <div className={styles.content}>{children}</div>
        {footnote && <p className={styles.footnote}>{footnote}</p>}
      </main>
      <footer className={styles.footer}>
        <Menu
          align="center"
          trigger={
            <Button variant="text" icon={languageOutline}>
              {t('preferences.title')}
            </Button>
          }
        >
          <PreferenceMenuItems />
        </Menu>
        <Button as="a" variant="text" href={`/privacy?locale=${i18n.resolvedLanguage}`}>
          {t('shell.privacyPolicy')}
        </Button>
      </footer>
    </div>
  );
}

export function SplashScreen() {
  const { t } = useTranslation();

  return (
    <main className={styles.page}>
      <img src={logoUrl} alt={t('common.loading')} width={64} height={64} />
    </main>
  );
}
