import type { SxProps } from '@mui/material';
import StarterKit from '@tiptap/starter-kit';
import { RichTextInput, type RichTextInputProps } from 'ra-input-rich-text';
import type { ReactElement } from 'react';
import { EditorToolbar } from './EditorToolbar';

// Only the formats that the app renders, so that pasted text looks as it will be published.
const editorOptions: RichTextInputProps['editorOptions'] = {
  extensions: [
    StarterKit.configure({
      code: false,
      codeBlock: false,
      horizontalRule: false,
      strike: false,
      underline: false,
      link: { openOnClick: false, defaultProtocol: 'https' },
    }),
  ],
  editorProps: {
    attributes: {
      role: 'textbox',
      'aria-label': 'Texto',
      'aria-multiline': 'true',
    },
  },
};

const editorStyles: SxProps = {
  mt: 1,
  '& .RaLabeled-label': {
    mb: 0.75,
    color: 'text.primary',
    fontSize: 13,
    fontWeight: 600,
  },
  '& .RaRichTextInput-editorContent .ProseMirror': {
    '&, &:hover, &:focus': { bgcolor: 'tokens.input' },
    minHeight: 220,
    p: 2,
    borderRadius: '12px',
    fontSize: 15,
    lineHeight: 1.55,
    '& :is(h1, h2, h3, h4, h5, h6)': { fontSize: 17 },
    '& > :first-of-type': { mt: 0 },
    '& blockquote': {
      mx: 0,
      pl: 2,
      borderLeft: 4,
      borderColor: 'tokens.accent',
      fontStyle: 'italic',
    },
    '& a': { color: 'tokens.success' },
  },
};

/** Edits the record's `bodyHtml`. */
export function BodyInput(): ReactElement {
  return (
    <RichTextInput
      source="bodyHtml"
      label="Texto"
      editorOptions={editorOptions}
      toolbar={<EditorToolbar />}
      sx={editorStyles}
    />
  );
}
