import { Alert, Box, Button, FileButton, Group, List, Text } from '@mantine/core';
import type { CallInput } from '@salon/contract/client';
import { getManagedCutModels, MODEL_MAX_MEGABYTES, uploadCutModel } from '@salon/contract/cut-models';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { CircleAlert, Upload } from 'lucide-react';
import { type ReactNode, useRef, useState } from 'react';
import { refresh, useWrite } from '../../data/queries.ts';
import { Unconfirmed } from '../../data/writer.ts';
import { cutModelsStrings } from '../../strings/cut-models.ts';
import { useLanguage, useStrings } from '../../strings/language.ts';
import { describePictureError, PICTURE_TYPES } from '../../strings/pictures.ts';
import { Slip } from '../../ui/Page.tsx';
import { TraitSelects, type Traits } from './TraitSelects.tsx';

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

type Sent = CallInput<typeof uploadCutModel> & { query: { name: string } };

interface Batch {
  total: number;
  added: number;
  failures: { sent: Sent; error: unknown }[];
}

export function UploadModels(): ReactNode {
  const t = useStrings(cutModelsStrings);
  const language = useLanguage();
  const resetFiles = useRef<() => void>(null);
  const [traits, setTraits] = useState<Traits>({ gender: 'female', length: 'short' });
  const [{ total, added, failures }, setBatch] = useState<Batch>({ total: 0, added: 0, failures: [] });
  const done = added + failures.length;
  const unconfirmed = failures.filter(({ error }) => error instanceof Unconfirmed).map(({ sent }) => sent);
  const refused = failures.filter(({ sent }) => !unconfirmed.includes(sent));
  const upload = useWrite(uploadCutModel, {
    onSuccess: () => setBatch((batch) => ({ ...batch, added: batch.added + 1 })),
    onError: () => {},
  });

  async function uploadAll(uploads: Sent[]): Promise<void> {
    resetFiles.current?.();
    setBatch({ total: uploads.length, added: 0, failures: [] });
    for (const sent of uploads) {
      await upload
        .mutateAsync(sent)
        .catch((error) =>
          setBatch((batch) => ({ ...batch, failures: [...batch.failures, { sent, error }] })),
        );
      // The next file does not wait for the list.
      void refresh(getManagedCutModels);
    }
  }

  return (
    <Slip title={t.add} description={t.limits}>
      <Group align="end" gap="xs">
        <Box w={320} maw="100%">
          <TraitSelects value={traits} onChange={(changes) => setTraits({ ...traits, ...changes })} />
        </Box>
        <FileButton
          multiple
          accept={PICTURE_TYPES}
          resetRef={resetFiles}
          onChange={(files) =>
            uploadAll(
              files.map((file) => ({
                query: { name: file.name, ...traits },
                file,
                timeoutMs: UPLOAD_TIMEOUT_MS,
              })),
            )
          }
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
      {refused.length > 0 && (
        <Alert color="danger" icon={<CircleAlert />} title={t.refused}>
          <List style={{ overflowWrap: 'anywhere' }}>
            {refused.map(({ sent: { query }, error }) => (
              <List.Item key={query.name}>
                <b>{query.name}</b>: {describePictureError(error, language, MODEL_MAX_MEGABYTES)}
              </List.Item>
            ))}
          </List>
        </Alert>
      )}
      {unconfirmed.length > 0 && (
        <Alert color="warn" icon={<CircleAlert />} title={t.unconfirmed}>
          <Text style={{ overflowWrap: 'anywhere' }}>
            {t.mayBeAdded(unconfirmed.map(({ query }) => query.name).join(', '))}
          </Text>
          <Button mt="xs" variant="default" disabled={done < total} onClick={() => uploadAll(unconfirmed)}>
            {t.sendAgain}
          </Button>
        </Alert>
      )}
    </Slip>
  );
}
