import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {combineBlocks, notesApi, sameBlocks, type Block, type Note} from '@workplace/core/notes';
import {Button} from 'components/Button';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {useForm} from 'components/fields/useForm';
import {Notice} from 'components/Notice';
import {Screen} from 'layouts/Screen';
import {isRefusal} from 'lib/failure';
import {useScreens, type ScreenProps} from 'lib/navigation';
import {showToast} from 'lib/toast';
import {createNote, deleteNote, draftOf, updateNote, useNote} from 'services/notes';
import {readDraft} from 'store/drafts';
import {Blocks} from './components/Blocks';

const BLANK: Pick<Note, 'blocks' | 'version'> = {blocks: [{kind: 'text', value: ''}], version: 1};

interface Props {
  /** The latest version known here. None for a new note. */
  note?: Note;
  /** It was deleted on another device while it was open here. */
  isGone?: boolean;
}

function Editor({note, isGone}: Props): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const [asking, setAsking] = useState<'delete' | 'discard'>();
  const draft = draftOf(note?.id);
  const {blocks, version} = note ?? BLANK;
  const form = useForm<{blocks: Block[]; version: number}, {blocks: Block[]; version: number}>(
    notesApi.update.body,
    {
      initial: {blocks, version},
      draft,
      async onSubmit(edit, newId) {
        await (note && !isGone
          ? updateNote(note.id, edit.blocks, edit.version)
          : createNote(newId, edit.blocks));
        showToast(t('common.saved'));
        screens.goBack();
      },
    },
  );
  const isEdited = !sameBlocks(form.values.blocks, blocks);
  const isBehind = form.values.version < version;

  // With nothing typed here, a newer version simply takes this one's place.
  useEffect(() => {
    if (isBehind && !(isEdited && readDraft(draft))) {
      form.reset();
    }
  });

  function combine(): void {
    form.field('blocks').onChange(combineBlocks(blocks, form.values.blocks));
    form.field('version').onChange(version);
  }

  async function remove(): Promise<void> {
    await deleteNote(note?.id ?? '');
    form.reset();
    screens.goBack();
  }

  // A save's own new version can be heard of before its reply.
  const clashes = isBehind && isEdited && !isGone && !form.busy;
  return (
    <Screen
      title={t(note ? 'notes.note' : 'notes.new')}
      actions={[
        isEdited && {
          icon: 'undo-variant',
          label: t('notes.discard.action'),
          onPress: () => setAsking('discard'),
        },
        note &&
          !isGone && {
            icon: 'delete-outline',
            label: t('notes.delete.action'),
            onPress: () => setAsking('delete'),
          },
      ]}
      footer={
        clashes ? (
          <>
            <Notice tone="warn" text={t('notes.clash')} />
            <Button label={t('notes.combine')} onPress={combine} />
          </>
        ) : (
          <>
            {isGone && !asking && screens.isFocused() && (
              <Notice tone="warn" text={t('notes.gone')} />
            )}
            <Button label={t('common.save')} busy={form.busy} onPress={form.submit} />
          </>
        )
      }>
      <Blocks form={form} />
      {asking && (
        <ConfirmSheet
          danger
          title={t(`notes.${asking}.title`)}
          message={t(`notes.${asking}.hint`)}
          confirmLabel={t(`notes.${asking}.action`)}
          onConfirm={asking === 'delete' ? remove : () => form.reset()}
          onClose={() => setAsking(undefined)}
        />
      )}
    </Screen>
  );
}

export const NewNote = (): ReactNode => <Editor />;

export function NoteEditor({route}: ScreenProps<'Note'>): ReactNode {
  const {t} = useTranslation();
  const query = useNote(route.params.id);
  // Once open, the editor outlives the note, so that a deletion elsewhere loses no typing.
  const [note, setNote] = useState(query.data);
  if (query.data && query.data !== note) {
    setNote(query.data);
  }
  return note ? (
    <Editor key={note.id} note={note} isGone={isRefusal(query.error)} />
  ) : (
    <Screen title={t('notes.note')} query={query} />
  );
}
