import { createOutline, pauseCircleOutline, playCircleOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { Link, useParams } from 'react-router';
import { useResource } from '../../api/queries';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { Page, PageColumns } from '../../components/layout/Page';
import { PendingDetailPage } from '../../components/layout/PendingDetailPage';
import { useDialog } from '../../hooks/useDialog';
import { EmployeeStatusTag } from '../employees/employeeDisplay';
import { AccountStatusDialog } from './AccountStatusDialog';
import { AssignmentDialog } from './AssignmentDialog';
import { EmployeeDetailsPanel } from './EmployeeDetailsPanel';
import { FacePanel } from './FacePanel';
import { PasskeysPanel } from './PasskeysPanel';
import { PermissionsPanel } from './PermissionsPanel';

export function EmployeePage() {
  const { t } = useTranslation();
  const query = useResource(`/employees/${encodeURIComponent(useParams().employeeId)}`);
  const { dialog, openDialog } = useDialog();
  const parent = { path: '/employees', label: t('employees.title') };
  const employee = query.data;
  if (!employee)
    return <PendingDetailPage query={query} title={t('employee.title')} parent={parent} />;

  const openEmployeeDialog = (Component, props) => openDialog(Component, { employee, ...props });
  const isEditable = employee.status !== 'deletion_requested';

  return (
    <Page
      key={employee.id}
      title={employee.name ?? t('common.deletedAccount')}
      badge={<EmployeeStatusTag status={employee.status} />}
      parent={parent}
      actions={
        isEditable && <EmployeeActions employee={employee} openDialog={openEmployeeDialog} />
      }
    >
      {isEditable ? (
        <AccountPanels employee={employee} openDialog={openEmployeeDialog} />
      ) : (
        <ClosedAccountPanels employee={employee} />
      )}
      {dialog}
    </Page>
  );
}

function EmployeeActions({ employee, openDialog }) {
  const { t } = useTranslation();
  const status = employee.status === 'active' ? 'disabled' : 'active';
  const icon = status === 'active' ? playCircleOutline : pauseCircleOutline;

  return (
    <>
      <Button icon={icon} onClick={() => openDialog(AccountStatusDialog, { status, icon })}>
        {t(`employee.statusChanges.${status}.action`)}
      </Button>
      <Button icon={createOutline} onClick={() => openDialog(AssignmentDialog)}>
        {t('employee.assignment.title')}
      </Button>
    </>
  );
}

function AccountPanels({ employee, openDialog }) {
  const hasBackOfficeAccess = employee.roleName === 'admin' && employee.status === 'active';

  return (
    <PageColumns
      aside={
        <>
          <EmployeeDetailsPanel employee={employee} />
          <FacePanel employee={employee} openDialog={openDialog} />
        </>
      }
    >
      <PermissionsPanel employee={employee} />
      {hasBackOfficeAccess && <PasskeysPanel employee={employee} openDialog={openDialog} />}
    </PageColumns>
  );
}

function ClosedAccountPanels({ employee }) {
  const { t } = useTranslation();

  return (
    <>
      <Notice
        tone="warning"
        title={t('employee.deletionRequested.title')}
        message={t('employee.deletionRequested.message')}
      >
        <Button as={Link} to="/deletion-requests">
          {t('employee.deletionRequested.action')}
        </Button>
      </Notice>
      <EmployeeDetailsPanel employee={employee} />
    </>
  );
}
