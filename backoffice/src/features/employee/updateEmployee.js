import { sendRequest } from '../../api/sendRequest';

export function updateEmployee(employee, changes) {
  return sendRequest('PATCH', `/employees/${employee.id}`, { body: changes });
}
