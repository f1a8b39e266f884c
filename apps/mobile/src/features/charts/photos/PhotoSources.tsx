import type { Photo } from '@salon/domain/charts/chart';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCameraPermission } from '../../../device/camera-permission';
import { pickLibraryPhoto, useLibraryPermission } from '../../../device/photo-intake';
import { editorStrings } from '../../../strings/chart-editor';
import { useStrings } from '../../../strings/language';
import { Button } from '../../../ui/Button';
import { Callout } from '../../../ui/Callout';
import { Column, Split } from '../../../ui/layout';
import { SettingsLink } from '../../../ui/SettingsLink';
import { useAttempt } from '../../../ui/use-attempt';
import { ModelPicker } from '../../cut-models/ModelPicker';
import { CameraScreen } from './CameraScreen';
import { keepPhoto } from './keep-photo';

export type NewPhoto = Omit<Photo, 'mark'>;

interface Props {
  /** The present photo, shown beside the buttons. */
  children: ReactNode;
  withModels: boolean;
  /** Awaited before the camera or the library opens, when a phone may end the app to free memory. */
  onLeaving?: () => Promise<unknown>;
  onPhoto: (photo: NewPhoto) => void;
}

export function PhotoSources({ children, withModels, onLeaving, onPhoto }: Props): ReactNode {
  const t = useStrings(editorStrings);
  const camera = useCameraPermission();
  const library = useLibraryPermission();
  const copying = useAttempt();
  const [open, setOpen] = useState<'camera' | 'model'>();
  const [lastSource, setLastSource] = useState<Photo['source']>();

  function add(uri: string, origin: Omit<NewPhoto, 'file'>): void {
    setOpen(undefined);
    setLastSource(origin.source);
    void copying.run(async () => onPhoto({ ...origin, file: await keepPhoto(uri) }));
  }

  async function openCamera(): Promise<void> {
    await onLeaving?.();
    if (await camera.request()) setOpen('camera');
  }

  async function openLibrary(): Promise<void> {
    // Not awaited: Safari opens a file dialog only straight after a tap.
    void onLeaving?.();
    const uri = (await library.request()) && (await pickLibraryPhoto());
    if (uri) add(uri, { source: 'library' });
  }

  const source = (which: Photo['source']): { compact: true; busy: boolean; style: object } => ({
    compact: true,
    busy: copying.busy && lastSource === which,
    style: styles.source,
  });

  return (
    <>
      <Split gap="m" align="stretch">
        {children}
        <Column gap="s" style={styles.sources}>
          <Button
            {...source('camera')}
            label={t.camera}
            icon={Camera}
            disabled={camera.denied}
            onPress={openCamera}
          />
          {withModels && (
            <Button
              {...source('model')}
              label={t.models}
              icon={LayoutGrid}
              onPress={() => setOpen('model')}
            />
          )}
          <Button
            {...source('library')}
            label={t.library}
            icon={Images}
            disabled={library.denied}
            onPress={openLibrary}
          />
        </Column>
      </Split>
      {(camera.denied || library.denied) && (
        <Callout tone="warn" text={camera.denied ? t.cameraDenied : t.libraryDenied}>
          <SettingsLink />
        </Callout>
      )}
      {copying.failed && (
        <Callout tone="danger" text={lastSource === 'model' ? t.modelFailed : t.photoFailed} />
      )}
      {open === 'camera' && (
        <CameraScreen onPhoto={(uri) => add(uri, { source: 'camera' })} onClose={() => setOpen(undefined)} />
      )}
      {open === 'model' && (
        <ModelPicker
          onPick={({ id, imageUrl }) => add(imageUrl, { source: 'model', modelId: id })}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sources: { flexGrow: 1 },
  source: { flexGrow: 1, justifyContent: 'flex-start' },
});
