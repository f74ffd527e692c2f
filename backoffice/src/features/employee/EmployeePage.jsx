import { createOutline, pauseCircleOutline, playCircleOutline } from 'ionicons/icons';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { POLL_INTERVAL_MS, useResource } from '../../api/queries';
import { Button } from '../../components/controls/Button';
import { Page, PageColumns } from '../../components/layout/Page';
import { PendingDetailPage } from '../../components/layout/PendingDetailPage';
import { useDialog } from '../../hooks/useDialog';
import { EmployeeStatusTag } from '../employees/employeeDisplay';
import { AccountNotice } from './AccountNotice';
import { AccountStatusDialog } from './AccountStatusDialog';
import { ActivityPanel } from './ActivityPanel';
import { AssignmentDialog } from './AssignmentDialog';
import { EmployeeDetailsPanel } from './EmployeeDetailsPanel';
import { FacePanel } from './FacePanel';
import { PasskeysPanel } from './PasskeysPanel';
import { PermissionsPanel } from './PermissionsPanel';

export function EmployeePage() {
  const { t } = useTranslation();
  const query = useResource(`/employees/${encodeURIComponent(useParams().employeeId)}`, {
    // An employee with no enrolled face can ask for an approval while this page is open.
    refetchInterval: ({ state }) =>
      state.data && state.data.faceStatus !== 'enrolled' && POLL_INTERVAL_MS,
  });
  const { dialog, openDialog } = useDialog();
  const parent = { path: '/employees', label: t('employees.title') };
  const employee = query.data;
  if (!employee) {
    return <PendingDetailPage query={query} title={t('employee.title')} parent={parent} />;
  }

  const openEmployeeDialog = (Component, props) => openDialog(Component, { employee, ...props });
  const isEditable = employee.status !== 'deletion_requested';
  const hasBackOfficeAccess = employee.roleName === 'admin' && employee.status === 'active';

  return (
    <Page
      key={employee.id}
      title={employee.name}
      badge={<EmployeeStatusTag status={employee.status} />}
      parent={parent}
      actions={
        isEditable && <EmployeeActions employee={employee} openDialog={openEmployeeDialog} />
      }
    >
      <AccountNotice status={employee.status} openDialog={openEmployeeDialog} />
      <PageColumns
        aside={
          <>
            <EmployeeDetailsPanel employee={employee} />
            {isEditable && <FacePanel employee={employee} openDialog={openEmployeeDialog} />}
          </>
        }
      >
        {isEditable && <PermissionsPanel employee={employee} />}
        {hasBackOfficeAccess && (
          <PasskeysPanel employee={employee} openDialog={openEmployeeDialog} />
        )}
        <ActivityPanel employee={employee} />
      </PageColumns>
      {dialog}
    </Page>
  );
}

function EmployeeActions({ employee, openDialog }) {
  const { t } = useTranslation();
  const nextStatus = employee.status === 'active' ? 'disabled' : 'active';
  const icon = nextStatus === 'active' ? playCircleOutline : pauseCircleOutline;

  return (
    <>
      <Button
        icon={icon}
        onClick={() => openDialog(AccountStatusDialog, { status: nextStatus, icon })}
      >
        {t(`employee.statusChanges.${nextStatus}.action`)}
      </Button>
      <Button icon={createOutline} onClick={() => openDialog(AssignmentDialog)}>
        {t('employee.assignment.title')}
      </Button>
    </>
  );
}
