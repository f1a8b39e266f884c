import { Button } from '@mantine/core';
import { isRefusal } from '@salon/contract/errors';
import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import type { ReactNode } from 'react';
import { commonStrings } from '../strings/common.ts';
import { useStrings } from '../strings/language.ts';
import { notifyError, notifyWarning } from './notify.ts';

const KEEP_LINK_MS = 60_000;

interface DownloadButtonProps {
  fileName: string;
  /** A call to an endpoint that produces a file. A plain link could not carry the token. */
  fetchFile: () => Promise<Response>;
  label?: string;
  /** What to do when the server refuses the file as too large. */
  tooLarge?: string;
}

export function DownloadButton({ fileName, fetchFile, label, tooLarge }: DownloadButtonProps): ReactNode {
  const t = useStrings(commonStrings);
  const download = useMutation({
    mutationFn: async () => {
      const href = URL.createObjectURL(await (await fetchFile()).blob());
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
      setTimeout(() => URL.revokeObjectURL(href), KEEP_LINK_MS);
    },
    onError: (error) =>
      tooLarge && isRefusal(error, 'too_large') ? notifyWarning(tooLarge) : notifyError(error),
  });
  return (
    <Button
      variant="default"
      leftSection={<Download size={16} />}
      loading={download.isPending}
      onClick={() => download.mutate()}
    >
      {label ?? t.exportCsv}
    </Button>
  );
}
