import {
  ActionIcon,
  Button,
  Group,
  NativeSelect,
  SimpleGrid,
  Stack,
  Text,
  TextInput,
  Title,
} from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { randomId } from '@mantine/hooks';
import { LANGUAGES } from '@salon/domain/people/profile';
import { Plus, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useFormat } from '../../strings/format.ts';
import { useStrings } from '../../strings/language.ts';
import { storesStrings } from '../../strings/stores.ts';
import { TranslatedInput } from '../../ui/TranslatedInput.tsx';
import { DAYS, type DraftText, type Merged, type StoreDraft, translationsOf } from './store-draft.ts';

const TIME_ZONES = Intl.supportedValuesOf('timeZone');

export interface FieldsProps {
  form: UseFormReturnType<StoreDraft>;
  clashes: Merged['clashes'];
}

function Clash({ value }: { value: string }): ReactNode {
  return (
    <Text span c="warn" size="xs" fw={700}>
      {useStrings(storesStrings).theirValue(value)}
    </Text>
  );
}

/** A field's value and error, and below it what someone else set it to meanwhile. */
export function bind({ form, clashes }: FieldsProps, path: string, clashKey = path): object {
  const theirs = clashes[clashKey];
  return {
    ...form.getInputProps(path),
    inputWrapperOrder: ['label', 'input', 'description', 'error'],
    ...(theirs !== undefined && { description: <Clash value={theirs} /> }),
  };
}

export function Section({
  title,
  hint,
  children,
}: {
  title: string;
  hint: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Stack component="section" gap="xs" pt="md" className="tear-line">
      <Title order={3} size="h5">
        {title}
      </Title>
      <Text c="dimmed" size="xs">
        {hint}
      </Text>
      {children}
    </Stack>
  );
}

export function DetailFields({ isNew, ...props }: FieldsProps & { isNew: boolean }): ReactNode {
  const t = useStrings(storesStrings);
  const { form, clashes } = props;
  const theirName = ['name', ...LANGUAGES].map((name) => clashes[name]).find(Boolean);
  const field = (name: DraftText & keyof typeof t): object => ({ label: t[name], ...bind(props, name) });
  return (
    <>
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextInput
          {...field('code')}
          description={t.codeHint}
          readOnly={!isNew}
          data-autofocus={isNew || undefined}
        />
        <TranslatedInput
          label={t.name}
          description={theirName && t.theirValue(theirName)}
          text={form.values.name}
          translations={translationsOf(form.values)}
          error={form.errors.name ?? LANGUAGES.map((language) => form.errors[language]).find(Boolean)}
          autoFocus={!isNew}
          onChange={(name, translations) => form.setValues({ name, ...translations })}
        />
        <TextInput {...field('address')} />
        <TextInput {...field('addressLine2')} />
      </SimpleGrid>
      <SimpleGrid cols={{ base: 1, xs: 3 }}>
        <TextInput {...field('locality')} />
        <TextInput {...field('area')} />
        <TextInput {...field('postalCode')} />
      </SimpleGrid>
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextInput {...field('phone')} type="tel" />
        <TextInput {...field('website')} inputMode="url" />
        <NativeSelect {...field('timeZone')} data={[...new Set([...TIME_ZONES, form.values.timeZone])]} />
        <TextInput {...field('seats')} inputMode="numeric" />
      </SimpleGrid>
    </>
  );
}

export function WeeklyHoursFields(props: FieldsProps): ReactNode {
  const t = useStrings(storesStrings);
  const format = useFormat();
  const { form } = props;
  return (
    <Section title={t.weeklyHours} hint={t.hoursHint}>
      <SimpleGrid cols={{ base: 1, xs: 2, sm: 3 }} verticalSpacing="xs">
        {DAYS.map((day, weekday) => (
          <TextInput key={day} label={format.shortWeekday(weekday)} {...bind(props, day)} />
        ))}
      </SimpleGrid>
      <Group>
        <Button
          variant="default"
          size="xs"
          onClick={() => form.setValues(Object.fromEntries(DAYS.map((day) => [day, form.values.day0])))}
        >
          {t.sameEveryDay}
        </Button>
      </Group>
    </Section>
  );
}

export function SpecialHoursFields(props: FieldsProps): ReactNode {
  const t = useStrings(storesStrings);
  const { form } = props;
  return (
    <Section title={t.specialHours} hint={t.specialHint}>
      {form.values.special.map(({ key, date }, index) => (
        <Group key={key} align="start" wrap="nowrap">
          <TextInput type="date" aria-label={t.date} {...bind(props, `special.${index}.date`)} />
          <TextInput aria-label={t.hours} flex={1} {...bind(props, `special.${index}.hours`, date)} />
          <ActionIcon
            variant="default"
            size="input-sm"
            aria-label={t.removeDate}
            onClick={() => form.removeListItem('special', index)}
          >
            <Trash2 size={16} />
          </ActionIcon>
        </Group>
      ))}
      <Group>
        <Button
          variant="default"
          size="xs"
          leftSection={<Plus size={16} />}
          onClick={() => form.insertListItem('special', { key: randomId(), date: '', hours: 'X' })}
        >
          {t.addDate}
        </Button>
      </Group>
    </Section>
  );
}
