import type {ReactElement, ReactNode} from 'react';
import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {NoteSummary} from '@workplace/core/notes';
import {Chip} from 'components/Chip';
import {Row} from 'components/Row';
import {ListScreen} from 'layouts/ListScreen';
import {formatList, formatMoment} from 'lib/format';
import {useScreens} from 'lib/navigation';
import {draftOf, useNotes} from 'services/notes';
import {useZone} from 'store';
import {readDraft} from 'store/drafts';

export function NoteList(): ReactNode {
  const {t} = useTranslation();
  const screens = useScreens();
  const zone = useZone();
  const notes = useNotes();
  // Drafts are not watched, so the list is drawn again on coming back to it.
  useIsFocused();
  const unsaved = <Chip tone="warn" label={t('notes.unsaved')} />;
  const openNew = (): void => screens.navigate('NewNote');

  function renderItem({
    id,
    excerpt,
    photoCount,
    recordingCount,
    updatedAt,
  }: NoteSummary): ReactElement {
    const [title, ...lines] = excerpt.split(/\s*\n\s*/);
    const files = formatList([
      ...(photoCount ? [t('notes.photos', {count: photoCount})] : []),
      ...(recordingCount ? [t('notes.recordings', {count: recordingCount})] : []),
    ]);
    return (
      <Row
        title={title || t('notes.untitled')}
        detail={[files, lines.join(' ')].filter(Boolean).join(' · ')}
        date={formatMoment(updatedAt, zone)}
        trailing={readDraft(draftOf(id)) ? unsaved : null}
        onPress={() => screens.navigate('Note', {id})}
      />
    );
  }

  return (
    <ListScreen
      title={t('notes.title')}
      {...notes}
      header={
        readDraft(draftOf(undefined)) ? (
          <Row title={t('notes.new')} trailing={unsaved} onPress={openNew} />
        ) : null
      }
      keyOf={note => note.id}
      renderItem={renderItem}
      empty={{icon: 'note-text-outline', title: t('notes.empty'), hint: t('notes.emptyHint')}}
      add={{label: t('notes.add'), onPress: openNew}}
    />
  );
}
