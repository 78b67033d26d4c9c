import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ImportRemark, ImportResult} from '@workplace/core/customers/tools';
import {Avatar} from 'components/Avatar';
import {Notice} from 'components/Notice';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {formatList, formatMoment} from 'lib/format';
import {useZone} from 'store';
import {GrowingList} from './GrowingList';

const COLUMNS_NAMED = 8;

const joined = (...parts: (string | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

const remarkRow = ({place, name, reason}: ImportRemark, index: number): ReactNode => (
  <Row key={index} title={joined(place, name)}>
    <Text ink="muted">{reason}</Text>
  </Row>
);

/** What an import leaves out, first, and until it has `finished`, whom it would add. */
export function ImportOutcome({
  result,
  finished,
}: {
  result: ImportResult;
  finished?: boolean;
}): ReactNode {
  const {t} = useTranslation();
  const zone = useZone();
  const {created, sample, skipped, notes, unusedColumns} = result;
  const columns =
    formatList(unusedColumns.slice(0, COLUMNS_NAMED)) +
    (unusedColumns.length > COLUMNS_NAMED ? '…' : '');
  return (
    <>
      <GrowingList
        title={t('customerTools.import.skipped')}
        tone="bad"
        items={skipped}
        renderItem={remarkRow}
      />
      <GrowingList
        title={t('customerTools.import.notes')}
        tone="warn"
        items={notes}
        renderItem={remarkRow}
      />
      {columns ? (
        <Notice tone="neutral" text={t('customerTools.import.unused', {columns})} />
      ) : null}
      {!finished && (
        <GrowingList
          title={t('customerTools.import.new')}
          tone="good"
          items={sample}
          count={created}
          renderItem={({name, org, title, phone, email, nextFollowUpAt}, index) => (
            <Row
              key={index}
              leading={<Avatar name={name} />}
              title={name}
              detail={joined(org, title)}>
              {phone || email ? <Text ink="muted">{joined(phone, email)}</Text> : null}
              {nextFollowUpAt ? (
                <Text ink="accent">{formatMoment(nextFollowUpAt, zone)}</Text>
              ) : null}
            </Row>
          )}
        />
      )}
    </>
  );
}
