import type { Photo } from '@salon/domain/charts/chart';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { type ReactNode, useState } from 'react';
import { useCameraPermission } from '../../../device/camera-permission';
import { pickLibraryPhoto } from '../../../device/photo-intake';
import { editorStrings } from '../../../strings/chart-editor';
import { useStrings } from '../../../strings/language';
import { Callout } from '../../../ui/Callout';
import { Icon } from '../../../ui/Icon';
import { SettingsLink } from '../../../ui/SettingsLink';
import { ModelPicker } from '../../cut-models/ModelPicker';
import { Tile, Tiles } from '../Tile';
import { CameraScreen } from './CameraScreen';

export type Origin = Pick<Photo, 'source' | 'modelId'>;

interface Props {
  /** The present photo, shown beside the buttons. */
  children: ReactNode;
  withModels: boolean;
  /** Awaited before the camera or the library opens, when a phone may end the app to free memory. */
  onLeaving?: () => Promise<unknown>;
  onChoose: (uri: string, origin: Origin) => void;
}

export function PhotoSources({ children, withModels, onLeaving, onChoose }: Props): ReactNode {
  const t = useStrings(editorStrings);
  const camera = useCameraPermission();
  const [open, setOpen] = useState<'camera' | 'model'>();

  function choose(uri: string, origin: Origin): void {
    setOpen(undefined);
    onChoose(uri, origin);
  }

  async function openCamera(): Promise<void> {
    await onLeaving?.();
    if (await camera.request()) setOpen('camera');
  }

  async function openLibrary(): Promise<void> {
    // Not awaited: Safari opens a file dialog only straight after a tap.
    void onLeaving?.();
    const uri = await pickLibraryPhoto();
    if (uri) choose(uri, { source: 'library' });
  }

  return (
    <>
      <Tiles>
        {children}
        <Tile label={t.camera} disabled={camera.denied} onPress={openCamera}>
          <Icon icon={Camera} />
        </Tile>
        {withModels && (
          <Tile label={t.models} onPress={() => setOpen('model')}>
            <Icon icon={LayoutGrid} />
          </Tile>
        )}
        <Tile label={t.library} onPress={openLibrary}>
          <Icon icon={Images} />
        </Tile>
      </Tiles>
      {camera.denied && (
        <Callout tone="warn" text={t.cameraDenied}>
          <SettingsLink />
        </Callout>
      )}
      {open === 'camera' && (
        <CameraScreen
          onPhoto={(uri) => choose(uri, { source: 'camera' })}
          onClose={() => setOpen(undefined)}
        />
      )}
      {open === 'model' && (
        <ModelPicker
          onPick={({ id, imageUrl }) => choose(imageUrl, { source: 'model', modelId: id })}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  );
}
