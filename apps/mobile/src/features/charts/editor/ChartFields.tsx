import { CARD_LANGUAGES, LANGUAGE_NAMES } from '@salon/domain/charts/card-languages';
import { type Chart, TITLE_CHARACTERS } from '@salon/domain/charts/chart';
import { NOTE_CHARACTERS } from '@salon/domain/charts/cut-request';
import { countCharacters } from '@salon/domain/text/characters';
import { memo, type ReactNode } from 'react';
import { editorStrings } from '../../../strings/chart-editor';
import { chartStrings } from '../../../strings/charts';
import { useFormats } from '../../../strings/format';
import { useStrings } from '../../../strings/language';
import { Select } from '../../../ui/Select';
import { TextField } from '../../../ui/TextField';
import { useFamily } from '../../family/family';
import type { ChangeChart } from './use-draft';

const LANGUAGE_OPTIONS = CARD_LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

type Props = Pick<Chart, 'title' | 'note' | 'stylistLanguage' | 'personId' | 'createdAtMs'> & {
  change: ChangeChart;
};

export const ChartFields = memo(function ChartFields(props: Props): ReactNode {
  const { title, note, stylistLanguage, personId, createdAtMs, change } = props;
  const t = useStrings(editorStrings);
  const shared = useStrings(chartStrings);
  const formats = useFormats();
  const family = useFamily();
  return (
    <>
      <TextField
        label={t.title}
        value={title}
        placeholder={formats.date(createdAtMs)}
        maxCharacters={TITLE_CHARACTERS}
        onChangeText={(text) => change(() => ({ title: text }))}
      />
      <TextField
        label={t.note}
        hint={t.noteHint}
        aside={`${countCharacters(note)}/${NOTE_CHARACTERS}`}
        multiline
        value={note}
        maxCharacters={NOTE_CHARACTERS}
        onChangeText={(text) => change(() => ({ note: text }))}
      />
      <Select
        label={t.stylistLanguage}
        value={stylistLanguage}
        options={LANGUAGE_OPTIONS}
        onChange={(language) => change(() => ({ stylistLanguage: language }))}
      />
      {(family.length > 0 || personId !== null) && (
        <Select<string | null>
          label={t.person}
          value={personId}
          placeholder={shared.others}
          options={[
            { value: null, label: shared.me },
            ...family.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          onChange={(id) => change(() => ({ personId: id }))}
        />
      )}
    </>
  );
});
