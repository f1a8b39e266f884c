import { Button } from '@mantine/core';
import { signOut } from '@salon/contract/auth';
import { LogOut } from 'lucide-react';
import type { ReactNode } from 'react';
import { useWrite } from '../../data/queries.ts';
import { switchSession } from '../../data/session.ts';
import { frameStrings } from '../../strings/frame.ts';
import { useStrings } from '../../strings/language.ts';

export function SignOutButton(): ReactNode {
  const t = useStrings(frameStrings);
  const leave = useWrite(signOut, { repeatable: true, onSuccess: () => switchSession(null) });
  return (
    <Button
      variant="default"
      leftSection={<LogOut size={16} />}
      loading={leave.isPending}
      onClick={() => leave.mutate({ body: { cookie: 'console' } })}
    >
      {t.signOut}
    </Button>
  );
}
