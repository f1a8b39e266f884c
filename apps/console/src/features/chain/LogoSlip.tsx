import { Button, FileButton, Group, Image, Text } from '@mantine/core';
import { type Chain, getIcon, LOGO_MAX_MEGABYTES, removeLogo, uploadLogo } from '@salon/contract/chain';
import { pathOf } from '@salon/contract/client';
import { MINUTE_MS } from '@salon/domain/time/duration';
import { Upload } from 'lucide-react';
import { type ReactNode, useRef, useState } from 'react';
import { useWrite } from '../../data/queries.ts';
import { chainStrings } from '../../strings/chain.ts';
import { commonStrings } from '../../strings/common.ts';
import { useLanguage, useStrings } from '../../strings/language.ts';
import { describePictureError, PICTURE_TYPES } from '../../strings/pictures.ts';
import { Confirm } from '../../ui/Dialog.tsx';
import { notifyDone } from '../../ui/notify.ts';
import { Slip } from '../../ui/Page.tsx';
import { CHAIN_READS } from './chain-reads.ts';

export function LogoSlip({ chain: { logoUrl, accent } }: { chain: Chain }): ReactNode {
  const t = useStrings(chainStrings);
  const common = useStrings(commonStrings);
  const language = useLanguage();
  const resetFile = useRef<() => void>(null);
  const [asking, setAsking] = useState(false);
  const upload = useWrite(uploadLogo, {
    refresh: CHAIN_READS,
    onSuccess: () => notifyDone(common.saved),
    onError: () => {},
  });
  const remove = useWrite(removeLogo, { refresh: CHAIN_READS, onSuccess: () => setAsking(false) });

  function send(file: File | null): void {
    resetFile.current?.();
    if (file) upload.mutate({ file, timeoutMs: MINUTE_MS });
  }

  return (
    <Slip title={t.logo} description={t.logoHint}>
      <Group gap="xs">
        <Image
          src={pathOf(getIcon, { params: { name: 'icon-192.png' }, query: { v: logoUrl ?? accent } })}
          alt={t.icon}
          w={72}
          h={72}
          mr="xs"
          radius={16}
          bd="1px solid var(--salon-rule)"
        />
        <FileButton accept={PICTURE_TYPES} resetRef={resetFile} onChange={send}>
          {(props) => (
            <Button
              {...props}
              variant="default"
              leftSection={<Upload size={16} />}
              loading={upload.isPending}
            >
              {t.uploadLogo}
            </Button>
          )}
        </FileButton>
        {logoUrl && (
          <Button variant="default" onClick={() => setAsking(true)}>
            {t.removeLogo}
          </Button>
        )}
      </Group>
      {upload.error && (
        <Text role="alert" c="danger">
          {describePictureError(upload.error, language, LOGO_MAX_MEGABYTES)}
        </Text>
      )}
      {asking && (
        <Confirm
          title={t.removeLogoTitle}
          action={t.removeLogo}
          danger
          busy={remove.isPending}
          onConfirm={() => remove.mutate({})}
          onClose={() => setAsking(false)}
        >
          {t.removeLogoBody}
        </Confirm>
      )}
    </Slip>
  );
}
