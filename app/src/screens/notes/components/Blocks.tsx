import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_BLOCKS, type Block} from '@workplace/core/notes';
import {RecordSheet} from 'components/audio/RecordSheet';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {PhotoButtons} from 'components/fields/PhotoField';
import type {Form} from 'components/fields/useForm';
import {Notice} from 'components/Notice';
import {Stack} from 'components/Stack';
import {BlockCard} from './BlockCard';

/** A note's blocks in order, and the buttons that add one at the end. */
export function Blocks({form}: {form: Form<{blocks: Block[]; version: number}>}): ReactNode {
  const {t} = useTranslation();
  const [recording, setRecording] = useState(false);
  const [removing, setRemoving] = useState<number>();
  const {value: blocks, onChange, error} = form.field('blocks');
  const add = (block: Block): void => onChange([...blocks, block]);
  const without = (index: number): Block[] => blocks.filter((_, other) => other !== index);

  function move(block: Block, index: number, by: number): void {
    const moved = without(index);
    moved.splice(index + by, 0, block);
    onChange(moved);
  }

  return (
    <>
      {blocks.map((block, index) => (
        <BlockCard
          key={index}
          block={block}
          place={index + 1}
          count={blocks.length}
          field={form.field(`blocks.${index}.value`)}
          onMove={by => move(block, index, by)}
          onRemove={() => (block.value ? setRemoving(index) : onChange(without(index)))}
        />
      ))}
      {error ? <Notice tone="bad" text={error} /> : null}
      {blocks.length < MAX_BLOCKS && (
        <Card>
          <Stack row>
            <Button
              grow
              kind="outlined"
              icon="text"
              label={t('notes.addText')}
              onPress={() => add({kind: 'text', value: ''})}
            />
            <Button
              grow
              kind="outlined"
              icon="microphone-outline"
              label={t('talk.audio.record')}
              onPress={() => setRecording(true)}
            />
          </Stack>
          <PhotoButtons onPhoto={value => add({kind: 'image', value})} />
        </Card>
      )}
      {recording && (
        <RecordSheet
          onRecorded={({kept, durationSec}) => add({kind: 'audio', value: kept, durationSec})}
          onClose={() => setRecording(false)}
        />
      )}
      {removing !== undefined && (
        <ConfirmSheet
          danger
          title={t('notes.removeTitle')}
          confirmLabel={t('common.remove')}
          onConfirm={() => onChange(without(removing))}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </>
  );
}
