import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Chip} from 'components/Chip';
import type {Tone} from 'theme';

const SHOWN_PER_TAP = 50;

interface Props<Item> {
  title: string;
  tone?: Tone;
  items: readonly Item[];
  /** How many there are, where `items` is only the first of them. */
  count?: number;
  atFirst?: number;
  renderItem(item: Item, index: number): ReactNode;
}

/** A card of rows that shows more on request. Without any it draws nothing. */
export function GrowingList<Item>({
  title,
  tone,
  items,
  count = items.length,
  atFirst = 4,
  renderItem,
}: Props<Item>): ReactNode {
  const {t} = useTranslation();
  const [shown, setShown] = useState(atFirst);
  return count === 0 ? null : (
    <Card flush title={title} aside={<Chip tone={tone} label={String(count)} />}>
      {items.slice(0, shown).map(renderItem)}
      {items.length > shown && (
        <Button
          kind="plain"
          label={t('customerTools.showMore')}
          onPress={() => setShown(shown + SHOWN_PER_TAP)}
        />
      )}
    </Card>
  );
}
