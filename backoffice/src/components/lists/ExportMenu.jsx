import { downloadOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { downloadFile } from '../../api/downloadFile';
import { useInlineWrite } from '../../api/useWrite';
import { Button } from '../controls/Button';
import { Menu, MenuItem } from '../controls/Menu';
import { Summary } from '../display/Summary';

// Excel splits columns at the list separator of the computer's region.
const DELIMITERS = ['comma', 'semicolon'];

export function ExportMenu({ path, query, disabled }) {
  const { t } = useTranslation();
  const download = useInlineWrite({
    mutationFn: (delimiter) => downloadFile(path, { ...query, delimiter }),
  });

  return (
    <Menu
      trigger={
        <Button icon={downloadOutline} disabled={disabled} isBusy={download.isPending}>
          {t('csv.export')}
        </Button>
      }
    >
      {DELIMITERS.map((delimiter) => (
        <MenuItem
          key={delimiter}
          label={
            <Summary
              title={t(`csv.delimiters.${delimiter}.title`)}
              detail={t(`csv.delimiters.${delimiter}.detail`)}
            />
          }
          onSelect={() => download.mutate(delimiter)}
        />
      ))}
    </Menu>
  );
}
