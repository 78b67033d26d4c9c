import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Chip} from 'components/Chip';

const SHOWN = 3;

interface Props<Item> {
  title: string;
  items: readonly Item[];
  /** How many there are, where `items` is only the first of them. */
  count?: number;
  renderItem(item: Item): ReactNode;
  onSeeAll(): void;
}

/** A card with the first few of a list, or nothing if the list is empty. */
export function ShortList<Item>({
  title,
  items,
  count = items.length,
  renderItem,
  onSeeAll,
}: Props<Item>): ReactNode {
  const {t} = useTranslation();
  return count === 0 ? null : (
    <Card flush title={title} aside={<Chip label={String(count)} />}>
      {items.slice(0, SHOWN).map(renderItem)}
      {count > SHOWN && (
        <Button kind="plain" label={t('home.seeAll', {count})} onPress={onSeeAll} />
      )}
    </Card>
  );
}
