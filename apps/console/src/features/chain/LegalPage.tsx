import { Alert, Anchor, Badge, Button, Group, Text } from '@mantine/core';
import { getChain } from '@salon/contract/chain';
import { type LegalText, listLegalTexts, resetLegalText } from '@salon/contract/legal';
import { LEGAL_PAGES, LEGAL_TITLES, legalPath } from '@salon/domain/chain/legal-pages';
import { CircleAlert } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useRead, useService, useWrite } from '../../data/queries.ts';
import { legalStrings } from '../../strings/chain.ts';
import { commonStrings } from '../../strings/common.ts';
import { useFormat } from '../../strings/format.ts';
import { useLanguage, useStrings } from '../../strings/language.ts';
import { menuStrings } from '../../strings/menu.ts';
import { Confirm } from '../../ui/Dialog.tsx';
import { Page, Slip } from '../../ui/Page.tsx';
import { Loaded } from '../../ui/states.tsx';
import { languageName } from '../../ui/TranslatedInput.tsx';
import { LegalDialog } from './LegalDialog.tsx';

function LegalRow({ legal }: { legal: LegalText }): ReactNode {
  const { page, language, reviewedAt } = legal;
  const t = useStrings(legalStrings);
  const common = useStrings(commonStrings);
  const format = useFormat();
  const title = common.inLanguage(LEGAL_TITLES[page][useLanguage()], languageName(language));
  const [open, setOpen] = useState<'edit' | 'reset'>();
  const close = (): void => setOpen(undefined);
  const reset = useWrite(resetLegalText, { refresh: [listLegalTexts], onSuccess: close });
  return (
    <Group role="group" aria-label={title} gap="xs" pt="md" className="tear-line">
      <Text w={72}>{languageName(language)}</Text>
      <Badge color={reviewedAt ? 'good' : 'warn'} mr="auto">
        {reviewedAt ? t.published(format.date(reviewedAt)) : t.draft}
      </Badge>
      {reviewedAt && (
        <Button variant="default" onClick={() => setOpen('reset')}>
          {t.reset}
        </Button>
      )}
      <Button variant="default" onClick={() => setOpen('edit')}>
        {reviewedAt ? common.edit : t.review}
      </Button>
      {open === 'edit' && <LegalDialog title={title} legal={legal} onClose={close} />}
      {open === 'reset' && (
        <Confirm
          title={t.resetTitle}
          action={t.reset}
          danger
          busy={reset.isPending}
          onConfirm={() => reset.mutate({ params: { page, language } })}
          onClose={close}
        >
          {t.resetBody}
        </Confirm>
      )}
    </Group>
  );
}

export default function LegalPage(): ReactNode {
  const t = useStrings(legalStrings);
  const language = useLanguage();
  const service = useService();
  const origin = service?.publicUrlSet ? service.publicUrl : location.origin;
  const chain = useRead(getChain).data;
  const query = useRead(listLegalTexts);
  return (
    <Page title={useStrings(menuStrings).legal} description={t.intro}>
      {chain && !chain.supportEmail && !chain.supportPhone && (
        <Alert color="warn" icon={<CircleAlert />}>
          {t.noContact}
        </Alert>
      )}
      <Loaded query={query}>
        {({ texts }) =>
          LEGAL_PAGES.map((page) => (
            <Slip
              key={page}
              title={LEGAL_TITLES[page][language]}
              actions={
                <Anchor
                  href={legalPath(page)}
                  target="_blank"
                  ff="monospace"
                  style={{ overflowWrap: 'anywhere' }}
                >
                  {origin + legalPath(page)}
                </Anchor>
              }
            >
              {texts
                .filter((legal) => legal.page === page)
                .map((legal) => (
                  <LegalRow key={legal.language} legal={legal} />
                ))}
            </Slip>
          ))
        }
      </Loaded>
    </Page>
  );
}
