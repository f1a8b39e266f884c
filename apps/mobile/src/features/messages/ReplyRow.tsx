import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useStrings } from '../../strings/language';
import { messageStrings } from '../../strings/messages';
import { Row } from '../../ui/Row';

export function ReplyRow({ storeCode }: { storeCode: string }): ReactNode {
  const t = useStrings(messageStrings);
  return <Row icon={Mail} title={t.title} detail={t.offer} href={`/message/${storeCode}`} />;
}
