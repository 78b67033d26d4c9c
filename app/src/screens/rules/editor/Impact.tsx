import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  figuresThatDiffer,
  PREVIEW_COUNTS,
  PREVIEW_DAYS,
  type Comparison,
  type PreviewFigure,
  type RulePreview,
} from '@workplace/core/attendance';
import {Avatar} from 'components/Avatar';
import {Card} from 'components/Card';
import {Notice} from 'components/Notice';
import {Row} from 'components/Row';
import {Stack} from 'components/Stack';
import {Text} from 'components/Text';
import {formatDuration} from 'lib/format';

const isCount = (figure: PreviewFigure): boolean => PREVIEW_COUNTS.some(one => one === figure);

function Differences({before, after, bold}: Comparison & {bold?: boolean}): ReactNode {
  const {t} = useTranslation();
  return figuresThatDiffer({before, after}).map(figure => {
    const format = isCount(figure) ? String : formatDuration;
    const trend = after[figure] > before[figure] ? 'bad' : 'good';
    return (
      <Text
        key={figure}
        bold={bold}
        size={bold ? 'medium' : 'body'}
        ink={isCount(figure) ? trend : 'text'}>
        {`${t(`rules.preview.figures.${figure}`)} ${format(before[figure])} → ${format(after[figure])}`}
      </Text>
    );
  });
}

/** What a change would have done to recent days, in all and for each person. */
export function Impact({preview}: {preview: RulePreview}): ReactNode {
  const {t} = useTranslation();
  const {affected, affectedCount} = preview;
  const days = PREVIEW_DAYS;
  if (affectedCount === 0) {
    return <Notice tone="good" text={t('rules.preview.same', {days})} />;
  }
  return (
    <>
      <Card title={t('rules.preview.heading', {days})}>
        <Stack gap={1}>
          <Differences bold {...preview} />
        </Stack>
        <Text size="small" ink="muted">
          {t('rules.preview.onlyATrial')}
        </Text>
      </Card>
      <Card flush title={t('rules.preview.affected', {count: affectedCount})}>
        {affected.map(({person, ...figures}) => (
          <Row key={person.id} leading={<Avatar {...person} />} title={person.name}>
            <Differences {...figures} />
          </Row>
        ))}
      </Card>
      {affectedCount > affected.length && (
        <Text ink="muted">{t('rules.preview.mostAffected', {count: affected.length})}</Text>
      )}
    </>
  );
}
