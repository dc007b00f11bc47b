export type Unsubscribe = () => void;

export type Permission = 'photos' | 'camera' | 'microphone' | 'location';

export interface PermissionDenied {
  status: 'denied';
  permission: Permission;
}
