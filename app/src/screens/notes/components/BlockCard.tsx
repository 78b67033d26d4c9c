import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useTranslation} from 'react-i18next';
import type {Block} from '@workplace/core/notes';
import {AudioPlayer} from 'components/audio/AudioPlayer';
import {Card} from 'components/Card';
import {FieldFrame} from 'components/fields/FieldFrame';
import {TextField} from 'components/fields/TextField';
import type {Binding} from 'components/fields/useForm';
import {IconButton} from 'components/IconButton';
import {Photo} from 'components/Photo';
import {Stack} from 'components/Stack';
import {space} from 'theme';

interface Props {
  block: Block;
  /** From 1. */
  place: number;
  count: number;
  field: Binding<string>;
  onMove(by: -1 | 1): void;
  onRemove(): void;
}

export function BlockCard({block, place, count, field, onMove, onRemove}: Props): ReactNode {
  const {t} = useTranslation();
  const name = t(`notes.blocks.${block.kind}`, {place});
  return (
    <Card>
      {block.kind === 'text' ? (
        <TextField multiline label={name} placeholder={t('notes.placeholder')} {...field} />
      ) : (
        <FieldFrame label={name} error={field.error}>
          {block.kind === 'image' ? (
            <Photo url={block.value} />
          ) : (
            <AudioPlayer
              key={block.value}
              url={block.value}
              name={name}
              durationSec={block.durationSec}
            />
          )}
        </FieldFrame>
      )}
      {(count > 1 || block.kind !== 'text') && (
        <Stack row gap={0} style={styles.tools}>
          <IconButton
            icon="arrow-up"
            label={t('notes.moveUp', {name})}
            disabled={place === 1}
            onPress={() => onMove(-1)}
          />
          <IconButton
            icon="arrow-down"
            label={t('notes.moveDown', {name})}
            disabled={place === count}
            onPress={() => onMove(1)}
          />
          <IconButton icon="close" label={t('notes.remove', {name})} onPress={onRemove} />
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tools: {justifyContent: 'flex-end', margin: -space(3)},
});
