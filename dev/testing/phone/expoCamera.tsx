/** expo-camera with its real permission hook, over a prompt that the system shows only once. */
import { createPermissionHook, PermissionStatus, type PermissionResponse } from 'expo';
import { View } from 'react-native';

export const cameraSettings = {
  status: PermissionStatus.UNDETERMINED,
  /** What the user chooses in the prompt. */
  promptAnswer: PermissionStatus.GRANTED,
};

async function getPermission(): Promise<PermissionResponse> {
  const { status } = cameraSettings;
  return {
    status,
    granted: status === PermissionStatus.GRANTED,
    canAskAgain: status !== PermissionStatus.DENIED,
    expires: 'never',
  };
}

async function requestPermission(): Promise<PermissionResponse> {
  if (cameraSettings.status === PermissionStatus.UNDETERMINED)
    cameraSettings.status = cameraSettings.promptAnswer;
  return getPermission();
}

export const useCameraPermissions = createPermissionHook({
  getMethod: getPermission,
  requestMethod: requestPermission,
});

/** A test fires `barcodeScanned` on it for each frame that shows a code. */
export function CameraView(props: object) {
  return <View testID="camera" {...props} />;
}
