import { CameraView } from 'expo-camera';
import { type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

export interface Shutter {
  /** The address of a photo that is not mirrored, for `keepPhoto`. */
  take: () => Promise<string>;
}

export interface ViewfinderProps {
  facing: 'front' | 'back';
  onReady: () => void;
  onFailure: () => void;
  ref: Ref<Shutter>;
}

export function Viewfinder({ facing, onReady, onFailure, ref }: ViewfinderProps): ReactNode {
  const camera = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async take() {
      const picture = await camera.current?.takePictureAsync({ exif: false, quality: 0.9 });
      if (!picture) throw new Error('The camera gave no picture');
      return picture.uri;
    },
  }));
  return (
    <CameraView
      ref={camera}
      facing={facing}
      mirror={false}
      onCameraReady={onReady}
      onMountError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
