import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { deletion, MenuButton } from '../../components/dialogs/MenuButton';
import { useAsk } from '../../components/dialogs/useAsk';
import { usePrompt } from '../../components/dialogs/usePrompt';
import { FactRow } from '../../components/Row';
import { Section } from '../../components/Section';
import { Caption } from '../../components/Text';
import { formatTimeOfDay } from '../../helpers/wording/time';
import { addNote, deleteNote, editNote } from '../../operations/notes';
import { usePerform } from '../../store/hooks';
import { layout, SPACE } from '../../theme';
import type { Session, SessionNote } from '../../types/records';

const NOTE_FIELD = { label: 'Note', multiline: true };

export function SessionNotes({
  session,
  notes,
}: {
  session: Session;
  notes: SessionNote[];
}): ReactNode {
  const perform = usePerform();
  const prompt = usePrompt();

  function add(): Promise<void> {
    return prompt({
      ...NOTE_FIELD,
      title: 'Add note',
      save: (text) => perform(addNote, session.id, text),
    });
  }

  return (
    <Section title="Notes" action={<LinkButton text="Add note" onPress={add} />}>
      {notes.length === 0 && <Caption>No notes for this session.</Caption>}
      <RowCard>
        {notes.map((note) => (
          <NoteRow key={note.id} note={note} isClosing={note.at === session.endedAt} />
        ))}
      </RowCard>
    </Section>
  );
}

function NoteRow({
  note: { id, at, text },
  isClosing,
}: {
  note: SessionNote;
  isClosing: boolean;
}): ReactNode {
  const perform = usePerform();
  const prompt = usePrompt();
  const ask = useAsk();
  const name = `${isClosing ? 'Closing note' : 'Note'} at ${formatTimeOfDay(at)}`;

  function edit(): Promise<void> {
    return prompt({
      ...NOTE_FIELD,
      title: 'Edit note',
      initial: text,
      save: (edited) => perform(editNote, id, edited),
    });
  }

  function remove(): Promise<boolean> {
    return ask({
      title: 'Delete this note?',
      message: 'This cannot be undone.',
      choices: [{ label: 'Delete', variant: 'danger', onPress: () => perform(deleteNote, id) }],
    });
  }

  return (
    <View style={styles.note}>
      <View style={layout.fill}>
        <FactRow name={name} value={text} />
      </View>
      <MenuButton
        subject={name}
        items={[
          { label: 'Edit note', icon: 'pencil-outline', onPress: edit },
          deletion('Delete note', remove),
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -SPACE.m },
});
