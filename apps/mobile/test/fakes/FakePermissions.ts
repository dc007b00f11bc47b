import type { Permission, PermissionDenied } from '../../src/services/results';

/** Every permission is granted until a test denies it. */
export class FakePermissions {
  private readonly deniedPermissions = new Set<Permission>();

  deny(permission: Permission): void {
    this.deniedPermissions.add(permission);
  }

  grant(permission: Permission): void {
    this.deniedPermissions.delete(permission);
  }

  findDenial(permission: Permission): PermissionDenied | null {
    return this.deniedPermissions.has(permission) ? { status: 'denied', permission } : null;
  }
}
