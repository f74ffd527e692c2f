import { downloadOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { buildApiUrl } from '../../api/sendRequest';
import { Button } from '../controls/Button';
import { Menu, MenuLink } from '../controls/Menu';
import { Summary } from '../display/Summary';

// Excel splits columns at the list separator of the computer's region.
const DELIMITERS = ['comma', 'semicolon'];

/** Links to the CSV export at `path`, so the browser streams it to disk. */
export function ExportMenu({ path, query, disabled }) {
  const { t } = useTranslation();

  return (
    <Menu
      trigger={
        <Button icon={downloadOutline} disabled={disabled}>
          {t('csv.export')}
        </Button>
      }
    >
      {DELIMITERS.map((delimiter) => (
        <MenuLink key={delimiter} href={buildApiUrl(path, { ...query, delimiter })} download>
          <Summary
            title={t(`csv.delimiters.${delimiter}.title`)}
            detail={t(`csv.delimiters.${delimiter}.detail`)}
          />
        </MenuLink>
      ))}
    </Menu>
  );
}
