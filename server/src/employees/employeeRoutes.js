import { requestEmployeeDeletion } from '../deletionRequests/deletionRequestService.js';
import { idParamsSchema } from '../http/schemas.js';
import { removeBackOfficePasskey, updateEmployeeAccess } from './employeeAccessService.js';
import { approveFaceEnrollment, resetFace } from './employeeFaceService.js';
import {
  accessChangesSchema,
  employeePageSchema,
  employeePasskeyParamsSchema,
  employeeQuerySchema,
  employeeSchema,
} from './employeeSchemas.js';
import { getEmployee, listEmployees } from './employeeService.js';

export async function registerEmployeeRoutes(server, { context }) {
  server.get('/employees', {
    config: { access: 'administrator' },
    schema: {
      summary: 'List and search employees by name',
      querystring: employeeQuerySchema,
      response: { 200: employeePageSchema },
    },
    handler: ({ actor, query }) => listEmployees(context, actor, query),
  });

  server.get('/employees/:id', {
    config: { access: 'administrator' },
    schema: {
      summary: 'Read an employee',
      params: idParamsSchema,
      response: { 200: employeeSchema },
    },
    handler: ({ actor, params }) => getEmployee(context, actor, params.id),
  });

  server.patch('/employees/:id', {
    config: { access: 'administrator' },
    schema: {
      summary: "Change an employee's role, stores, permission overrides or status",
      params: idParamsSchema,
      body: accessChangesSchema,
      response: { 200: employeeSchema },
    },
    handler: ({ actor, params, body }) => updateEmployeeAccess(context, actor, params.id, body),
  });

  server.post('/employees/:id/face-approval', {
    config: { access: 'administrator' },
    schema: {
      summary: 'Allow the waiting installation one face enrollment within 24 hours',
      params: idParamsSchema,
      response: { 200: employeeSchema },
    },
    handler: ({ actor, params }) => approveFaceEnrollment(context, actor, params.id),
  });

  server.post('/employees/:id/face-reset', {
    config: { access: 'administrator' },
    schema: {
      summary: "Erase an employee's face template and end their app tokens",
      params: idParamsSchema,
      response: { 200: employeeSchema },
    },
    handler: ({ actor, params }) => resetFace(context, actor, params.id),
  });

  server.post('/employees/:id/deletion', {
    config: { access: 'administrator' },
    schema: {
      summary: 'File a deletion request for an employee',
      params: idParamsSchema,
      response: { 200: employeeSchema },
    },
    handler: ({ actor, params }) => requestEmployeeDeletion(context, actor, params.id),
  });

  server.delete('/employees/:id/passkeys/:passkeyId', {
    config: { access: 'administrator' },
    schema: {
      summary: "Remove an administrator's back-office passkey",
      params: employeePasskeyParamsSchema,
      response: { 200: employeeSchema },
    },
    handler: ({ actor, params }) =>
      removeBackOfficePasskey(context, actor, params.id, params.passkeyId),
  });
}
