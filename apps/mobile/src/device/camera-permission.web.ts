import { type Permission, type PermissionSource, usePermission } from './permission';

const camera: PermissionSource = {
  async isDenied() {
    const status = await navigator.permissions?.query({ name: 'camera' }).catch(() => undefined);
    return status?.state !== 'granted';
  },
  // A missing or busy camera is not a refusal: the camera's own screen reports it.
  async request() {
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ video: true });
      for (const track of stream.getTracks()) track.stop();
      return true;
    } catch (error) {
      return (error as Error).name !== 'NotAllowedError';
    }
  },
};

export function useCameraPermission(): Permission {
  return usePermission(camera);
}
