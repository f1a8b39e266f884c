import { Button, Group, NativeSelect, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { CHAIN_NAME_CHARACTERS, type Chain, ChainSettings, updateChain } from '@salon/contract/chain';
import { LANGUAGES, type Language } from '@salon/domain/people/profile';
import { type ReactNode, useState } from 'react';
import * as v from 'valibot';
import { useWrite } from '../../data/queries.ts';
import { chainStrings } from '../../strings/chain.ts';
import { commonStrings } from '../../strings/common.ts';
import { useStrings } from '../../strings/language.ts';
import { LeaveGuard } from '../../ui/Dialog.tsx';
import { Form } from '../../ui/Form.tsx';
import { notifyDone } from '../../ui/notify.ts';
import { Slip } from '../../ui/Page.tsx';
import { languageName, TranslatedInput } from '../../ui/TranslatedInput.tsx';
import { textProblem } from '../../ui/text-rules.ts';
import { AccentField } from './AccentField.tsx';
import { CHAIN_READS } from './chain-reads.ts';

type Field = keyof ChainSettings;

const LANGUAGE_CHOICES: Language[][] = LANGUAGES.flatMap((own) => [
  [own],
  [own, ...LANGUAGES.filter((other) => other !== own)],
]);

/** It holds and sends only what was edited, so that it never undoes another admin's change to the rest. */
export function SettingsForm({ chain }: { chain: Chain }): ReactNode {
  const t = useStrings(chainStrings);
  const common = useStrings(commonStrings);
  const [edits, setEdits] = useState<Partial<ChainSettings>>({});
  const [submitted, setSubmitted] = useState(false);
  const values = { ...chain, ...edits };
  const edit = (more: Partial<ChainSettings>): void => setEdits({ ...edits, ...more });
  const save = useWrite(updateChain, {
    refresh: CHAIN_READS,
    onSuccess: (_, { body }) => {
      // What was typed while it was being saved stays.
      setEdits((now) => (now === body ? {} : now));
      setSubmitted(false);
      notifyDone(common.saved);
    },
  });

  const unless = (field: Field, problem: string): string | null =>
    v.is(ChainSettings.entries[field], values[field]) ? null : problem;
  const problems = {
    name: textProblem(values.name, values.nameTranslations, CHAIN_NAME_CHARACTERS),
    accent: unless('accent', t.badColor),
    company: unless('company', t.tooLong),
    supportEmail: unless('supportEmail', t.badEmail),
    supportPhone: unless('supportPhone', t.tooLong),
  };
  const errors: Partial<typeof problems> = submitted ? problems : {};

  function submit(): void {
    setSubmitted(true);
    if (!Object.values(problems).some(Boolean)) save.mutate({ body: edits });
  }

  return (
    <Slip>
      <Form onSubmit={submit}>
        <SimpleGrid type="container" cols={{ base: 1, '760px': 2 }} spacing="lg">
          <Stack>
            <div className="section-label">{t.nameAndLook}</div>
            <TranslatedInput
              label={t.name}
              text={values.name}
              translations={values.nameTranslations}
              error={errors.name}
              onChange={(name, nameTranslations) => edit({ name, nameTranslations })}
            />
            <AccentField
              value={values.accent}
              error={errors.accent}
              onChange={(accent) => edit({ accent })}
            />
            <NativeSelect
              label={t.languages}
              description={t.languagesHint}
              data={LANGUAGE_CHOICES.map((languages) => {
                const names = languages.map(languageName).join(' + ');
                return { value: languages.join(), label: languages.length === 1 ? t.only(names) : names };
              })}
              value={values.languages.join()}
              onChange={(event) => edit({ languages: event.currentTarget.value.split(',') as Language[] })}
            />
          </Stack>
          <Stack>
            <div className="section-label">{t.support}</div>
            <TextInput
              label={t.company}
              description={t.companyHint}
              value={values.company}
              error={errors.company}
              onChange={(event) => edit({ company: event.currentTarget.value })}
            />
            <TextInput
              label={t.supportEmail}
              description={t.supportHint}
              type="email"
              value={values.supportEmail ?? ''}
              error={errors.supportEmail}
              onChange={(event) => edit({ supportEmail: event.currentTarget.value || null })}
            />
            <TextInput
              label={t.supportPhone}
              type="tel"
              value={values.supportPhone}
              error={errors.supportPhone}
              onChange={(event) => edit({ supportPhone: event.currentTarget.value })}
            />
          </Stack>
        </SimpleGrid>
        <Group justify="end">
          <Button type="submit" loading={save.isPending}>
            {common.save}
          </Button>
        </Group>
      </Form>
      {Object.keys(edits).length > 0 && <LeaveGuard />}
    </Slip>
  );
}
