import { getStamps } from '@salon/contract/stamps';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../data/queries';
import { useStrings } from '../../strings/language';
import { stampStrings } from '../../strings/stamps';
import { Badge } from '../../ui/Chip';
import { Row } from '../../ui/Row';
import { Rows } from '../../ui/Slip';
import { unopenedResult, useLastOpenedMonth } from './opened-results';
import { StampMark } from './StampMark';
import { visitsThisMonth } from './this-month';

export function StampSheetLink(): ReactNode {
  const t = useStrings(stampStrings);
  const { data } = useApiQuery(getStamps);
  const lastOpened = useLastOpenedMonth();
  const count = visitsThisMonth(data).length;
  return (
    <Rows>
      <Row
        href="/stamps"
        leading={<StampMark size={44} tilt={-12} />}
        title={t.sheet}
        detail={data && t.thisMonth(count)}
      >
        {data && lastOpened !== undefined && unopenedResult(data.months, lastOpened) && (
          <Badge color="accent" label={t.resultReady} />
        )}
      </Row>
    </Rows>
  );
}
