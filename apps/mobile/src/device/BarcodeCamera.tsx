import { type BarcodeSettings, CameraView } from 'expo-camera';
import { type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { prepareBarcodeReader } from './barcode-reader';

prepareBarcodeReader();

const FORMATS: BarcodeSettings = { barcodeTypes: ['qr', 'code128', 'code39'] };

interface Props {
  /** Called again and again while a barcode stays in view. */
  onRead: (text: string) => void;
  onFailed: () => void;
}

/** Fills its parent. Mount it once the camera is permitted. */
export function BarcodeCamera({ onRead, onFailed }: Props): ReactNode {
  // On the web, the camera keeps the callback that it started with.
  const latest = useRef(onRead);
  latest.current = onRead;
  return (
    <CameraView
      testID="barcode-camera"
      facing="back"
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={FORMATS}
      onBarcodeScanned={({ data }) => latest.current(data)}
      onMountError={onFailed}
    />
  );
}
