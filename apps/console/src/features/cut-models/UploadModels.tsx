import { Alert, Box, Button, FileButton, Group, List, Text } from '@mantine/core';
import { getManagedCutModels, type ModelRefusalCause, uploadCutModel } from '@salon/contract/cut-models';
import { Refusal } from '@salon/contract/errors';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { CircleAlert, Upload } from 'lucide-react';
import { type ReactNode, useRef, useState } from 'react';
import { api } from '../../data/api.ts';
import { refresh } from '../../data/queries.ts';
import { cutModelsStrings } from '../../strings/cut-models.ts';
import { useLanguage, useStrings } from '../../strings/language.ts';
import { describeError } from '../../strings/refusals.ts';
import { Slip } from '../../ui/Page.tsx';
import { TraitSelects, type Traits } from './TraitSelects.tsx';

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

interface Batch {
  total: number;
  added: number;
  failures: { name: string; error: unknown }[];
}

async function upload(file: File, traits: Traits): Promise<void> {
  // The server would refuse it too, but only after the browser had begun to send it.
  if (file.size > uploadCutModel.upload.maxBytes)
    throw new Refusal('too_large', file.name, { cause: 'too_many_bytes' });
  await api(uploadCutModel, { query: { name: file.name, ...traits }, file, timeoutMs: UPLOAD_TIMEOUT_MS });
}

export function UploadModels(): ReactNode {
  const t = useStrings(cutModelsStrings);
  const language = useLanguage();
  const resetFiles = useRef<() => void>(null);
  const [traits, setTraits] = useState<Traits>({ gender: 'female', length: 'short' });
  const [{ total, added, failures }, setBatch] = useState<Batch>({ total: 0, added: 0, failures: [] });
  const done = added + failures.length;

  async function uploadAll(files: File[]): Promise<void> {
    resetFiles.current?.();
    setBatch({ total: files.length, added: 0, failures: [] });
    for (const file of files) {
      try {
        await upload(file, traits);
        setBatch((batch) => ({ ...batch, added: batch.added + 1 }));
        void refresh(getManagedCutModels);
      } catch (error) {
        setBatch((batch) => ({ ...batch, failures: [...batch.failures, { name: file.name, error }] }));
      }
    }
  }

  function reason(error: unknown): string {
    const cause =
      error instanceof Refusal ? (error.details?.cause as ModelRefusalCause | undefined) : undefined;
    return cause ? t[cause] : describeError(error, language);
  }

  return (
    <Slip title={t.add} description={t.limits}>
      <Group align="end" gap="xs">
        <Box w={320} maw="100%">
          <TraitSelects value={traits} onChange={(changes) => setTraits({ ...traits, ...changes })} />
        </Box>
        <FileButton
          multiple
          accept="image/jpeg,image/png,image/webp,image/avif"
          resetRef={resetFiles}
          onChange={uploadAll}
        >
          {(props) => (
            <Button {...props} leftSection={<Upload size={16} />} loading={done < total}>
              {t.upload}
            </Button>
          )}
        </FileButton>
        <Text role="status" p={6}>
          {done < total ? t.progress(done, total) : added > 0 && t.added(added)}
        </Text>
      </Group>
      {failures.length > 0 && (
        <Alert color="danger" icon={<CircleAlert />} title={t.refused}>
          <List style={{ overflowWrap: 'anywhere' }}>
            {failures.map(({ name, error }) => (
              <List.Item key={name}>
                <b>{name}</b>: {reason(error)}
              </List.Item>
            ))}
          </List>
        </Alert>
      )}
    </Slip>
  );
}
