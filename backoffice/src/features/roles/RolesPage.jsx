import { useTranslation } from 'react-i18next';
import { Panel } from '../../components/display/Panel';
import { QueryView } from '../../components/feedback/QueryView';
import { Page } from '../../components/layout/Page';
import { PermissionMatrix } from './PermissionMatrix';
import { useRoles } from './roleQueries';

export function RolesPage() {
  const { t } = useTranslation();
  const query = useRoles();

  return (
    <Page title={t('roles.title')} description={t('roles.description')}>
      <Panel>
        <QueryView query={query}>{(roles) => <PermissionMatrix roles={roles} />}</QueryView>
      </Panel>
    </Page>
  );
}
