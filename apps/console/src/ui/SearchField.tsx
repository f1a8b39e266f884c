import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { Search } from 'lucide-react';
import type { ReactNode } from 'react';
import { commonStrings } from '../strings/common.ts';
import { useStrings } from '../strings/language.ts';

const TYPING_PAUSE_MS = 150;

/** Reports the text, trimmed and with full-width letters made plain, when typing pauses. */
export function SearchField({
  hint,
  onSearch,
}: {
  hint: string;
  onSearch: (text: string) => void;
}): ReactNode {
  const t = useStrings(commonStrings);
  const report = useDebouncedCallback(onSearch, TYPING_PAUSE_MS);
  return (
    <TextInput
      type="search"
      aria-label={t.search}
      placeholder={hint}
      leftSection={<Search size={16} />}
      w={320}
      maw="100%"
      maxLength={100}
      onChange={(event) => report(event.currentTarget.value.normalize('NFKC').trim())}
    />
  );
}
