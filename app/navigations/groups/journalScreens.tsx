import { renderJournalLockLayout } from '../../components/tabs/journal/lock/lockLayouts';
import { JournalConflictsScreen } from '../../screens/subpages/journal/JournalConflictsScreen';
import { JournalDataScreen } from '../../screens/subpages/journal/JournalDataScreen';
import { NoteEditorScreen } from '../../screens/subpages/journal/NoteEditorScreen';
import { NotesScreen } from '../../screens/subpages/journal/NotesScreen';
import { ReviewFormScreen } from '../../screens/subpages/journal/ReviewFormScreen';
import { RootStack, type ScreenGroup } from '../RootStack';

export const journalScreens: ScreenGroup = {
  restricted: (
    <RootStack.Screen
      name="ReviewForm"
      component={ReviewFormScreen}
      layout={renderJournalLockLayout}
    />
  ),
  open: (
    <>
      <RootStack.Group screenLayout={renderJournalLockLayout}>
        <RootStack.Screen name="Notes" component={NotesScreen} />
        <RootStack.Screen name="NoteEditor" component={NoteEditorScreen} />
        <RootStack.Screen name="JournalConflicts" component={JournalConflictsScreen} />
      </RootStack.Group>
      {/* This screen has a `LockGate` of its own. */}
      <RootStack.Screen name="JournalData" component={JournalDataScreen} />
    </>
  ),
};
