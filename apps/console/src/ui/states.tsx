import { Alert, Button, Center, Loader, Stack, Text } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { CircleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { commonStrings } from '../strings/common.ts';
import { useLanguage, useStrings } from '../strings/language.ts';
import { describeError } from '../strings/refusals.ts';

export function Loading(): ReactNode {
  const t = useStrings(commonStrings);
  return (
    <Center p="xl" role="status" aria-label={t.loading}>
      <Loader color="ink" size="sm" />
    </Center>
  );
}

interface EmptyProps {
  title: string;
  /** What to do next. */
  hint?: string;
  action?: ReactNode;
}

export function Empty({ title, hint, action }: EmptyProps): ReactNode {
  return (
    <Stack align="center" gap="xs" p="xl" ta="center">
      <Text size="lg" fw={800}>
        {title}
      </Text>
      {hint && (
        <Text c="dimmed" maw={480}>
          {hint}
        </Text>
      )}
      {action}
    </Stack>
  );
}

export function Failed({ error, onRetry }: { error: unknown; onRetry?: () => void }): ReactNode {
  const t = useStrings(commonStrings);
  const language = useLanguage();
  return (
    <Alert data-failed color="danger" icon={<CircleAlert />}>
      <Stack align="start" gap="xs">
        {describeError(error, language)}
        {onRetry && (
          <Button variant="default" onClick={onRetry}>
            {t.retry}
          </Button>
        )}
      </Stack>
    </Alert>
  );
}

interface LoadedProps<T> {
  query: UseQueryResult<T>;
  children: (data: T) => ReactNode;
}

/** A read's loading and error states. When a later read fails, the last reply stays below the error. */
export function Loaded<T>({ query, children }: LoadedProps<T>): ReactNode {
  return (
    <>
      {query.isError && <Failed error={query.error} onRetry={query.refetch} />}
      {query.isPending && <Loading />}
      {query.data !== undefined && children(query.data)}
    </>
  );
}
