export { NoteSheet as default } from '../../features/trips/forms/note-sheet';
