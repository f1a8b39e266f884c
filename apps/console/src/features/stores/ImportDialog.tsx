import { Button, Checkbox, FileInput, Group, NativeSelect, Stack } from '@mantine/core';
import type { CallInput } from '@salon/contract/client';
import { Refusal } from '@salon/contract/errors';
import { type FileReport, importStores, importWaits, MAX_UPLOAD_BYTES } from '@salon/contract/imports';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { useMutation } from '@tanstack/react-query';
import { FileSpreadsheet } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { api } from '../../data/api.ts';
import { useWrite } from '../../data/queries.ts';
import { newRequestKey } from '../../data/request-key.ts';
import { commonStrings } from '../../strings/common.ts';
import { importStrings } from '../../strings/imports.ts';
import { useStrings } from '../../strings/language.ts';
import { FormDialog } from '../../ui/Dialog.tsx';
import { notifyDone } from '../../ui/notify.ts';
import { StorePicker } from '../../ui/StorePicker.tsx';
import { EncodingSelect } from './EncodingSelect.tsx';
import { ImportColumns } from './ImportColumns.tsx';
import { ImportRefusal, problemIn } from './ImportFaults.tsx';
import { changedIn, ImportPreview, type ImportReport } from './ImportPreview.tsx';
import { ImportProgress } from './ImportProgress.tsx';
import { STORE_READS } from './store-reads.ts';

const ENDPOINTS = { stores: importStores, waits: importWaits };
const TIMEOUT_MS = 15 * MINUTE_MS;

interface Upload {
  kind: keyof typeof ENDPOINTS;
  file: File | null;
  columns?: Record<string, string>;
  encoding?: string;
  store?: string;
  skipBadRows?: boolean;
}

function inputOf(
  { file, columns, encoding, store, skipBadRows }: Upload,
  dryRun: boolean,
): CallInput<typeof importWaits> {
  return {
    file: file ?? '',
    timeoutMs: TIMEOUT_MS,
    query: {
      dryRun: `${dryRun}`,
      skipBadRows: `${skipBadRows ?? false}`,
      columns: JSON.stringify(columns),
      encoding: encoding || undefined,
      store,
      progressId: newRequestKey(),
    },
  };
}

/** Each choice runs a dry run. Nothing is stored until the operator has seen it. */
export function ImportDialog({ onClose }: { onClose: () => void }): ReactNode {
  const t = useStrings(importStrings);
  const common = useStrings(commonStrings);
  const [upload, setUpload] = useState<Upload>({ kind: 'stores', file: null });
  // Kept through the next dry run, so that the select boxes stay where they are.
  const [reading, setReading] = useState<Partial<FileReport> & { needsMatching?: boolean }>();
  const { kind, file } = upload;
  const preview = useMutation({
    async mutationFn({
      upload,
      input,
    }: {
      upload: Upload;
      input: CallInput<typeof importWaits>;
    }): Promise<ImportReport> {
      if ((upload.file?.size ?? 0) > MAX_UPLOAD_BYTES)
        throw new Refusal('too_large', 'The file is over the limit');
      return api(ENDPOINTS[upload.kind], input);
    },
  });
  const store = useWrite(ENDPOINTS[kind], {
    refresh: STORE_READS,
    repeatable: true,
    onError: () => {},
    onSuccess(reply): void {
      // A repeat after a lost reply finds everything already there.
      const report = reply.added + changedIn(reply) > 0 ? reply : (preview.data ?? reply);
      notifyDone(t.done(report.added, changedIn(report)));
      onClose();
    },
  });

  function check(next: Upload): void {
    setUpload(next);
    store.reset();
    if (next.file !== file || next.kind !== kind) setReading(undefined);
    preview.reset();
    if (!next.file) return;
    preview.mutate(
      { upload: next, input: inputOf(next, true) },
      {
        onSettled(report, error): void {
          const problem = problemIn(error);
          const latest = report ?? problem;
          const needsMatching = /^column|^store_incomplete/.test(problem?.reason ?? '');
          if (latest?.columns)
            setReading((old) => ({ ...latest, needsMatching: needsMatching || old?.needsMatching }));
        },
      },
    );
  }

  const error = store.error ?? preview.error;
  const changesSomething = preview.data && preview.data.added + changedIn(preview.data) > 0;
  const disabled = store.isPending;
  const running = store.isPending ? store.variables : preview.isPending ? preview.variables.input : undefined;
  const progressId = running?.query?.progressId;
  const lacksStore = kind === 'waits' && reading?.columns?.every(({ ours }) => ours !== 'store');
  return (
    <FormDialog title={t.title} size="xl" dirty={file !== null} onClose={onClose}>
      {(leave) => (
        <Stack>
          <NativeSelect
            label={t.kind}
            description={kind === 'stores' ? t.storesHint : t.waitsHint}
            inputWrapperOrder={['label', 'input', 'description']}
            data={(['stores', 'waits'] as const).map((value) => ({ value, label: t[value] }))}
            value={kind}
            disabled={disabled}
            onChange={(event) => check({ kind: event.currentTarget.value as Upload['kind'], file })}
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
            disabled={disabled}
            onChange={(chosen) =>
              check({ kind, file: chosen, ...(chosen?.name === file?.name && { columns: upload.columns }) })
            }
          />
          {reading?.encoding && (
            <EncodingSelect
              used={reading.encoding}
              value={upload.encoding ?? ''}
              disabled={disabled}
              onChange={(encoding) => check({ ...upload, encoding, columns: {} })}
            />
          )}
          {lacksStore && (
            <StorePicker
              label={t.storeOfLog}
              value={upload.store ?? null}
              onChange={(code) => check({ ...upload, store: code })}
            />
          )}
          {error && <ImportRefusal error={error} />}
          {reading?.columns?.length ? (
            <ImportColumns
              kind={kind}
              columns={reading.columns}
              isOpen={reading.needsMatching ?? false}
              disabled={disabled || preview.isPending}
              onMatch={(changes) => check({ ...upload, columns: { ...upload.columns, ...changes } })}
            />
          ) : null}
          {(upload.skipBadRows || Boolean(reading?.badRowCount)) && (
            <Checkbox
              label={t.skipBadRows}
              checked={upload.skipBadRows ?? false}
              disabled={disabled}
              onChange={(event) => check({ ...upload, skipBadRows: event.currentTarget.checked })}
            />
          )}
          {preview.data && <ImportPreview report={preview.data} />}
          {progressId && (
            <ImportProgress
              key={progressId}
              id={progressId}
              label={store.isPending ? t.importing : t.checking}
            />
          )}
          <Group justify="end" gap="xs">
            <Button variant="default" onClick={leave} disabled={disabled}>
              {common.cancel}
            </Button>
            <Button
              disabled={!changesSomething}
              loading={store.isPending}
              onClick={() => store.mutate(inputOf(upload, false))}
            >
              {t.confirm}
            </Button>
          </Group>
        </Stack>
      )}
    </FormDialog>
  );
}
