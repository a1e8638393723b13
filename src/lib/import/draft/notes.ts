/** Longer text would freeze a native text box. */
const MAX_EDITABLE_LENGTH = 20_000;
/** An edit that adds more characters is a paste, not a keystroke or an autocorrection. */
const MAX_KEYSTROKE_LENGTH = 100;

export type Notes = {
  text: string;
  fileName: string | null;
  /** The user typed or pasted into `text`, so it may exist nowhere else. */
  isEdited: boolean;
  /** A summary row replaces the text box. */
  isSummarized: boolean;
};

export function createNotes(text: string, fileName: string | null = null): Notes {
  return { text, fileName, isEdited: false, isSummarized: text.length > MAX_EDITABLE_LENGTH };
}

/** Applies a change of the text box. Typing never replaces the box, whatever the length. */
export function editNotes(notes: Notes, text: string): Notes {
  const isBlank = text.trim() === '';
  const isPaste = text.length - notes.text.length > MAX_KEYSTROKE_LENGTH;
  return {
    text,
    fileName: isBlank ? null : notes.fileName,
    isEdited: !isBlank,
    isSummarized: isPaste && text.length > MAX_EDITABLE_LENGTH,
  };
}
