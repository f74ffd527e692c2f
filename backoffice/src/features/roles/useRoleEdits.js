import { resolvePermissions } from '@tenlo/domain/permissions';
import { useState } from 'react';
import { sendRequest } from '../../api/sendRequest';
import { useInlineWrite } from '../../api/useWrite';

/** Unsaved changes to the permissions of `roles`, kept apart from them so a refresh loses none. */
export function useRoleEdits(roles) {
  const [editsByRoleId, setEditsByRoleId] = useState({});

  const getEdits = (role) => editsByRoleId[role.id] ?? {};
  const getPermissions = (role) => resolvePermissions(role.permissions, getEdits(role));
  const discardEdits = () => setEditsByRoleId({});
  const changedRoles = roles.filter((role) =>
    Object.entries(getEdits(role)).some(
      ([permission, isGranted]) => role.permissions.includes(permission) !== isGranted,
    ),
  );

  const write = useInlineWrite({
    async mutationFn() {
      for (const role of changedRoles) {
        await sendRequest('PATCH', `/roles/${role.id}`, {
          body: { permissions: getPermissions(role) },
        });
      }
    },
    successMessageKey: 'common.saved',
  });

  return {
    isDirty: changedRoles.length > 0,
    isSaving: write.isPending,
    getPermissions,
    discardEdits,
    saveEdits: () => write.mutate(undefined, { onSuccess: discardEdits }),
    setPermission(role, permission, isGranted) {
      setEditsByRoleId({
        ...editsByRoleId,
        [role.id]: { ...getEdits(role), [permission]: isGranted },
      });
    },
  };
}
