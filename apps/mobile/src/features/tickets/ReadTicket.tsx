import { type Barcode, parseBarcode } from '@salon/domain/visits/barcode';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { BarcodeCamera } from '../../device/BarcodeCamera';
import { useCameraPermission } from '../../device/camera-permission';
import { errorStrings } from '../../strings/errors';
import { useStrings } from '../../strings/language';
import { ticketStrings } from '../../strings/tickets';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { SettingsLink } from '../../ui/SettingsLink';
import { Slip } from '../../ui/Slip';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { RADIUS } from '../../ui/theme';

interface Props {
  onRead: (barcode: Barcode) => void;
}

const CORNERS = 'M30 62V30h32M258 30h32v32M290 178v32h-32M62 210H30v-32';

function Camera({ onRead }: Props): ReactNode {
  const t = useStrings(ticketStrings);
  const errors = useStrings(errorStrings);
  const focused = useIsFocused();
  const { denied, request } = useCameraPermission();
  const [camera, setCamera] = useState<'asking' | 'on' | 'failed'>('asking');
  const [sawOther, setSawOther] = useState(false);

  // biome-ignore lint/correctness/useExhaustiveDependencies: asked once, on opening
  useEffect(() => void request().then(() => setCamera('on')), []);

  function read(text: string): void {
    const barcode = parseBarcode(text);
    if (barcode) onRead(barcode);
    else setSawOther(true);
  }

  if (denied)
    return (
      <Callout tone="warn" text={t.cameraDenied}>
        <SettingsLink />
      </Callout>
    );
  if (camera === 'failed') return <Callout tone="warn" text={t.cameraFailed} />;
  return (
    <>
      <View aria-hidden style={styles.window}>
        {camera === 'on' && focused && <BarcodeCamera onRead={read} onFailed={() => setCamera('failed')} />}
        <Svg viewBox="0 0 320 240" width="100%" height="100%" style={styles.corners}>
          <Path d={CORNERS} stroke="#000" strokeWidth={7} strokeLinecap="square" fill="none" opacity={0.6} />
          <Path d={CORNERS} stroke="#fff" strokeWidth={4} strokeLinecap="square" fill="none" />
        </Svg>
      </View>
      <Text variant="small" center aria-live="polite" color={sawOther ? 'danger' : 'inkSoft'}>
        {sawOther ? errors.barcode_invalid : t.aim}
      </Text>
    </>
  );
}

/** By camera or by typing. */
export function ReadTicket({ onRead }: Props): ReactNode {
  const t = useStrings(ticketStrings);
  const errors = useStrings(errorStrings);
  const [typed, setTyped] = useState('');
  const [invalid, setInvalid] = useState(false);

  function submit(): void {
    const barcode = parseBarcode(typed);
    if (barcode) onRead(barcode);
    else setInvalid(true);
  }

  return (
    <>
      <Camera onRead={onRead} />
      <Slip>
        <TextField
          mono
          label={t.barcode}
          hint={t.barcodeHint}
          error={invalid ? errors.barcode_invalid : undefined}
          value={typed}
          onChangeText={(text) => {
            setTyped(text);
            setInvalid(false);
          }}
          onSubmitEditing={submit}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="next"
        />
        <Button label={t.next} onPress={submit} />
      </Slip>
    </>
  );
}

const styles = StyleSheet.create({
  window: { aspectRatio: 4 / 3, backgroundColor: '#000', borderRadius: RADIUS, overflow: 'hidden' },
  corners: { position: 'absolute' },
});
