import { Camera } from 'expo-camera';
import { type Permission, type PermissionSource, usePermission } from './permission';

const camera: PermissionSource = {
  isDenied: async () => !(await Camera.getCameraPermissionsAsync()).granted,
  request: async () => (await Camera.requestCameraPermissionsAsync()).granted,
};

export function useCameraPermission(): Permission {
  return usePermission(camera);
}
