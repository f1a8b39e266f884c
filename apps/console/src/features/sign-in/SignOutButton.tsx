import { Button } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { LogOut } from 'lucide-react';
import type { ReactNode } from 'react';
import { endSession } from '../../data/session.ts';
import { frameStrings } from '../../strings/frame.ts';
import { useStrings } from '../../strings/language.ts';
import { notifyError } from '../../ui/notify.ts';

export function SignOutButton(): ReactNode {
  const t = useStrings(frameStrings);
  const signOut = useMutation({ mutationFn: endSession, onError: notifyError });
  return (
    <Button
      variant="default"
      leftSection={<LogOut size={16} />}
      loading={signOut.isPending}
      onClick={() => signOut.mutate()}
    >
      {t.signOut}
    </Button>
  );
}
