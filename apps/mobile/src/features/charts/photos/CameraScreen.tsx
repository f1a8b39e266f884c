import Camera from 'lucide-react-native/icons/camera';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type Shutter, Viewfinder } from '../../../device/Viewfinder';
import { editorStrings } from '../../../strings/chart-editor';
import { commonStrings } from '../../../strings/common';
import { useStrings } from '../../../strings/language';
import { Button, IconButton } from '../../../ui/Button';
import { Callout } from '../../../ui/Callout';
import { Inline } from '../../../ui/layout';
import { Modal } from '../../../ui/Modal';
import { SPACE, useColors } from '../../../ui/theme';
import { useAttempt } from '../../../ui/use-attempt';

interface Props {
  onPhoto: (uri: string) => void;
  onClose: () => void;
}

export function CameraScreen({ onPhoto, onClose }: Props): ReactNode {
  const t = useStrings(editorStrings);
  const common = useStrings(commonStrings);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const shutter = useRef<Shutter>(null);
  const [facing, setFacing] = useState<'front' | 'back'>('front');
  const [state, setState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const shot = useAttempt();

  async function take(): Promise<void> {
    if (shutter.current) onPhoto(await shutter.current.take());
  }

  return (
    <Modal label={t.camera} onClose={onClose}>
      <View style={styles.picture}>
        <Viewfinder
          ref={shutter}
          facing={facing}
          onReady={() => setState('ready')}
          onFailure={() => setState('failed')}
        />
        {(state === 'failed' || shot.failed) && (
          <View style={styles.message}>
            <Callout tone="danger" text={t.cameraFailed} />
          </View>
        )}
      </View>
      <Inline
        style={{ backgroundColor: colors.paper, padding: SPACE.l, paddingBottom: SPACE.l + insets.bottom }}
      >
        <Button label={common.cancel} compact kind="plain" onPress={onClose} />
        <Button
          label={t.takePhoto}
          kind="primary"
          icon={Camera}
          disabled={state !== 'ready'}
          busy={shot.busy}
          onPress={() => void shot.run(take)}
          style={styles.shutter}
        />
        <IconButton
          label={t.flip}
          icon={SwitchCamera}
          onPress={() => setFacing(facing === 'front' ? 'back' : 'front')}
        />
      </Inline>
    </Modal>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, justifyContent: 'center', backgroundColor: '#000' },
  message: { padding: SPACE.l },
  shutter: { flex: 1 },
});
