import { EMPLOYEE_STATUSES, FACE_STATUSES } from '@tenlo/domain/backOffice';
import { useTranslation } from 'react-i18next';
import { usePagedList } from '../../api/queries';
import { Avatar } from '../../components/display/Avatar';
import { RowLink } from '../../components/display/RowList';
import { Summary } from '../../components/display/Summary';
import { TruncatedText } from '../../components/display/values';
import { Page } from '../../components/layout/Page';
import { ChipFilter, FilterBar, SearchFilter, SelectFilter } from '../../components/lists/filters';
import { PagedTable } from '../../components/lists/PagedTable';
import { useDialog } from '../../hooks/useDialog';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { InviteButton } from '../invitations/InviteButton';
import { useRoles } from '../roles/roleQueries';
import { StoreFilter } from '../stores/StoreFilter';
import { StoreNames } from '../stores/StoreNames';
import { EmployeeStatusTag, FaceStatusTag } from './employeeDisplay';

export function EmployeesPage() {
  const { t } = useTranslation();
  const { dialog, openDialog } = useDialog();
  const filters = useUrlFilters(['q', 'status', 'roleId', 'storeId', 'faceStatus']);
  const query = usePagedList('/employees', { listName: 'employees', query: filters.values });

  const columns = [
    {
      header: t('common.name'),
      width: '34%',
      renderCell: (employee) => <EmployeeSummary employee={employee} />,
    },
    {
      header: t('roles.role'),
      width: '21%',
      renderCell: ({ roleName }) => t(`roles.names.${roleName}`),
    },
    {
      header: t('stores.title'),
      width: '16%',
      hideBelow: 'large',
      renderCell: ({ stores }) => <StoreNames stores={stores} />,
    },
    {
      header: t('employees.face'),
      width: '16%',
      renderCell: ({ faceStatus }) => <FaceStatusTag faceStatus={faceStatus} />,
    },
    {
      header: t('common.status'),
      width: '13%',
      renderCell: ({ status }) => <EmployeeStatusTag status={status} />,
    },
  ];

  return (
    <Page
      title={t('employees.title')}
      description={t('employees.description')}
      actions={<InviteButton openDialog={openDialog} />}
    >
      <EmployeeFilters filters={filters} />
      <PagedTable label={t('employees.title')} query={query} filters={filters} columns={columns} />
      {dialog}
    </Page>
  );
}

function EmployeeFilters({ filters }) {
  const { t } = useTranslation();
  const { data: roles = [] } = useRoles();

  return (
    <>
      <FilterBar>
        <SearchFilter label={t('employees.search')} {...filters.getControlProps('q')} />
        <SelectFilter
          label={t('roles.role')}
          allLabel={t('employees.allRoles')}
          options={roles.map(({ id, name }) => ({ value: id, label: t(`roles.names.${name}`) }))}
          {...filters.getControlProps('roleId')}
        />
        <StoreFilter {...filters.getControlProps('storeId')} />
        <SelectFilter
          label={t('employees.face')}
          allLabel={t('employees.anyFace')}
          options={FACE_STATUSES.map((value) => ({
            value,
            label: t(`employees.faceStatuses.${value}`),
          }))}
          {...filters.getControlProps('faceStatus')}
        />
      </FilterBar>
      <ChipFilter
        label={t('common.status')}
        allLabel={t('employees.all')}
        options={EMPLOYEE_STATUSES.map((value) => ({
          value,
          label: t(`employees.statusFilters.${value}`),
        }))}
        {...filters.getControlProps('status')}
      />
    </>
  );
}

function EmployeeSummary({ employee: { id, name, email } }) {
  return (
    <Summary
      leading={<Avatar name={name} />}
      title={
        <RowLink to={`/employees/${id}`}>
          <TruncatedText>{name}</TruncatedText>
        </RowLink>
      }
      detail={<TruncatedText>{email}</TruncatedText>}
    />
  );
}
