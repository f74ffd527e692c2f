import { useResource } from '../../api/queries';
import { sendRequest } from '../../api/sendRequest';

export function useRoles() {
  return useResource('/roles', { select: ({ roles }) => roles });
}

export async function fetchRoleId(roleName) {
  const { roles } = await sendRequest('GET', '/roles');
  return roles.find(({ name }) => name === roleName).id;
}
