import { Button, FileInput, Group, NativeSelect, Stack } from '@mantine/core';
import { Refusal } from '@salon/contract/errors';
import { importStores, importWaits, MAX_UPLOAD_BYTES } from '@salon/contract/imports';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { useMutation } from '@tanstack/react-query';
import { FileSpreadsheet } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { api } from '../../data/api.ts';
import { refresh } from '../../data/queries.ts';
import { newRequestKey } from '../../data/request-key.ts';
import { commonStrings } from '../../strings/common.ts';
import { importStrings } from '../../strings/imports.ts';
import { useStrings } from '../../strings/language.ts';
import { Dialog } from '../../ui/Dialog.tsx';
import { notifyDone } from '../../ui/notify.ts';
import { changedIn, ImportPreview, ImportRefusal, type ImportReport } from './ImportPreview.tsx';
import { ImportProgress } from './ImportProgress.tsx';
import { STORE_READS } from './store-reads.ts';

const ENDPOINTS = { stores: importStores, waits: importWaits };
const TIMEOUT_MS = 15 * MINUTE_MS;

interface Upload {
  kind: keyof typeof ENDPOINTS;
  file: File;
  progressId: string;
}

async function send({ kind, file, progressId }: Upload, dryRun: 'true' | 'false'): Promise<ImportReport> {
  if (file.size > MAX_UPLOAD_BYTES) throw new Refusal('too_large', 'The file is over the limit');
  return api(ENDPOINTS[kind], { file, query: { dryRun, progressId }, timeoutMs: TIMEOUT_MS });
}

/** Choosing a file runs a dry run. Nothing is stored until the operator has seen it. */
export function ImportDialog({ onClose }: { onClose: () => void }): ReactNode {
  const t = useStrings(importStrings);
  const common = useStrings(commonStrings);
  const [kind, setKind] = useState<Upload['kind']>('stores');
  const [file, setFile] = useState<File | null>(null);
  const preview = useMutation({ mutationFn: (upload: Upload) => send(upload, 'true') });
  const store = useMutation({
    mutationFn: (upload: Upload) => send(upload, 'false'),
    async onSuccess(report): Promise<void> {
      await refresh(...STORE_READS);
      notifyDone(t.done(report.added, changedIn(report)));
      onClose();
    },
  });

  function choose(nextKind: Upload['kind'], nextFile: File | null): void {
    setKind(nextKind);
    setFile(nextFile);
    store.reset();
    if (nextFile) preview.mutate({ kind: nextKind, file: nextFile, progressId: newRequestKey() });
    else preview.reset();
  }

  const error = store.error ?? preview.error;
  const changesSomething = preview.data && preview.data.added + changedIn(preview.data) > 0;
  return (
    <Dialog title={t.title} size="lg" onClose={onClose}>
      <Stack>
        <NativeSelect
          label={t.kind}
          description={kind === 'stores' ? t.storesHint : t.waitsHint}
          inputWrapperOrder={['label', 'input', 'description']}
          data={(['stores', 'waits'] as const).map((value) => ({ value, label: t[value] }))}
          value={kind}
          disabled={store.isPending}
          onChange={(event) => choose(event.currentTarget.value as Upload['kind'], file)}
        />
        <FileInput
          label={t.file}
          placeholder={t.chooseFile}
          description={t.limit(MAX_UPLOAD_BYTES / 1e6)}
          inputWrapperOrder={['label', 'input', 'description']}
          leftSection={<FileSpreadsheet size={16} />}
          accept=".csv,.tsv,.txt,.xlsx"
          // Forgetting the last choice lets a file that was corrected be chosen again.
          fileInputProps={{ onClick: (event) => Object.assign(event.currentTarget, { value: '' }) }}
          value={file}
          disabled={store.isPending}
          onChange={(chosen) => choose(kind, chosen)}
        />
        {preview.isPending && (
          <ImportProgress
            key={preview.variables.progressId}
            id={preview.variables.progressId}
            label={t.checking}
          />
        )}
        {preview.data && <ImportPreview report={preview.data} />}
        {store.isPending && <ImportProgress id={store.variables.progressId} label={t.importing} />}
        {error && <ImportRefusal error={error} />}
        <Group justify="end" gap="xs">
          <Button variant="default" onClick={onClose} disabled={store.isPending}>
            {common.cancel}
          </Button>
          <Button
            disabled={!changesSomething}
            loading={store.isPending}
            onClick={() => file && store.mutate({ kind, file, progressId: newRequestKey() })}
          >
            {t.confirm}
          </Button>
        </Group>
      </Stack>
    </Dialog>
  );
}
