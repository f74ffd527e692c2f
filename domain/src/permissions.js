import { ApiError } from './errors.js';

/** Each command type is also the name of the permission that it needs. */
export const PERMISSIONS = ['enroll', 'message', 'lock', 'unlock', 'release'];

export const DEFAULT_ROLE_PERMISSIONS = {
  associate: ['enroll', 'message'],
  supervisor: ['enroll', 'message', 'lock', 'unlock'],
  admin: PERMISSIONS,
};

export const ROLE_NAMES = Object.keys(DEFAULT_ROLE_PERMISSIONS);

/** `overrides` maps a permission to true (granted) or false (denied), regardless of the role. */
export function resolvePermissions(rolePermissions, overrides) {
  return PERMISSIONS.filter(
    (permission) => overrides[permission] ?? rolePermissions.includes(permission),
  );
}

export function assertPermission({ permissions }, permission) {
  if (!permissions.includes(permission)) {
    throw new ApiError('permission_denied', `The ${permission} permission is required`, {
      permission,
    });
  }
}
