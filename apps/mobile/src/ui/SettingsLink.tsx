import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, useState } from 'react';
import { Linking, Platform } from 'react-native';
import { commonStrings } from '../strings/common';
import { useStrings } from '../strings/language';
import { settingsLinkStrings } from '../strings/settings-link';
import { Link } from './Link';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Leads to where a denied permission is given. A page cannot open its browser's settings, so it says how. */
export function SettingsLink(): ReactNode {
  const common = useStrings(commonStrings);
  const t = useStrings(settingsLinkStrings);
  const [explaining, setExplaining] = useState(false);
  return (
    <>
      <Link
        label={common.settings}
        icon={Settings}
        onPress={() => (Platform.OS === 'web' ? setExplaining(true) : void Linking.openSettings())}
      />
      {explaining && (
        <Sheet title={t.title} onClose={() => setExplaining(false)}>
          <Text>{t.steps}</Text>
        </Sheet>
      )}
    </>
  );
}
