import Constants from 'expo-constants';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { useService } from '../../data/service';
import { useStrings } from '../../strings/language';
import { updateStrings } from '../../strings/update';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

function isBefore(release: string, other: string): boolean {
  const others = other.split('.').map(Number);
  const differences = release.split('.').map((part, place) => Number(part) - (others[place] ?? 0));
  return (differences.find(Boolean) ?? 0) < 0;
}

/** Tells an installed app that its server has left it behind. It can be closed, since charts need no server. */
export function UpdateRequest(): ReactNode {
  const t = useStrings(updateStrings);
  const oldest = useService()?.oldestAppRelease;
  const release = Constants.expoConfig?.version;
  const [closed, setClosed] = useState(false);
  // The web app renews itself.
  if (Platform.OS === 'web' || closed || !oldest || !release || !isBefore(release, oldest)) return null;
  return (
    <Sheet title={t.title} onClose={() => setClosed(true)}>
      <Text>{t.message(Platform.OS === 'ios' ? 'App Store' : 'Google Play')}</Text>
      <Button label={t.later} onPress={() => setClosed(true)} />
    </Sheet>
  );
}
