import { AuditLogPage } from './features/audit/AuditLogPage';
import { BlocklistPage } from './features/blocklist/BlocklistPage';
import { DeletionRequestsPage } from './features/deletions/DeletionRequestsPage';
import { DevicePage } from './features/device/DevicePage';
import { DevicesPage } from './features/devices/DevicesPage';
import { EmployeePage } from './features/employee/EmployeePage';
import { EmployeesPage } from './features/employees/EmployeesPage';
import { InvitationsPage } from './features/invitations/InvitationsPage';
import { ModelsPage } from './features/models/ModelsPage';
import { OverviewPage } from './features/overview/OverviewPage';
import { RolesPage } from './features/roles/RolesPage';
import { PasskeySetupPage } from './features/session/PasskeySetupPage';
import { SessionGate } from './features/session/SessionGate';
import { StoresPage } from './features/stores/StoresPage';
import { AppLayout } from './shell/AppLayout';
import { NotFoundPage } from './shell/NotFoundPage';
import { RenderErrorPage } from './shell/RenderErrorPage';

export const routes = [
  {
    ErrorBoundary: RenderErrorPage,
    children: [
      { path: 'setup', Component: PasskeySetupPage },
      {
        element: (
          <SessionGate>
            <AppLayout />
          </SessionGate>
        ),
        children: [
          { index: true, Component: OverviewPage },
          { path: 'devices', Component: DevicesPage },
          { path: 'devices/:deviceId', Component: DevicePage },
          { path: 'employees', Component: EmployeesPage },
          { path: 'employees/:employeeId', Component: EmployeePage },
          { path: 'invitations', Component: InvitationsPage },
          { path: 'stores', Component: StoresPage },
          { path: 'roles', Component: RolesPage },
          { path: 'models', Component: ModelsPage },
          { path: 'blocklist', Component: BlocklistPage },
          { path: 'deletion-requests', Component: DeletionRequestsPage },
          { path: 'audit-log', Component: AuditLogPage },
          { path: '*', Component: NotFoundPage },
        ],
      },
    ],
  },
];
