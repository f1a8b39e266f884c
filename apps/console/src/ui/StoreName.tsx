import { Anchor, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

/** A store in a table's cell, and a link if it has a page at `to`. */
export function StoreName({ code, name, to }: { code: string; name: string; to?: string }): ReactNode {
  const words = (
    <>
      <Text span ff="monospace" c="dimmed">
        {code}
      </Text>{' '}
      {name}
    </>
  );
  return to ? (
    <Anchor component={Link} to={to}>
      {words}
    </Anchor>
  ) : (
    words
  );
}
