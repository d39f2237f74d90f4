import {
  Box,
  FormControl,
  FormHelperText,
  InputLabel,
  type SxProps,
} from '@mui/material';
import { EditorContent, useEditor, type Editor } from '@tiptap/react';
import StarterKit from '@tiptap/starter-kit';
import { useEffect, type ReactElement } from 'react';
import { InputHelperText, maxLength, useInput } from 'react-admin';
import { convertPastedHtml } from './convert-pasted-html';
import { EditorToolbar } from './EditorToolbar';

const LABEL = 'Texto';

const validateLength = maxLength(
  50_000,
  'O texto é longo demais para o aplicativo. Encurte-o.',
);

// Only the formats that the app renders, so that pasted text looks as it will be published.
const extensions = [
  StarterKit.configure({
    code: false,
    codeBlock: false,
    horizontalRule: false,
    strike: false,
    trailingNode: false,
    underline: false,
    link: { openOnClick: false, defaultProtocol: 'https' },
  }),
];

const editorProps = {
  attributes: {
    role: 'textbox',
    'aria-label': LABEL,
    'aria-multiline': 'true',
  },
  transformPastedHTML: convertPastedHtml,
  // Keeps the caret clear of the sticky toolbar and save bar.
  scrollThreshold: 100,
  scrollMargin: 100,
};

const editorStyles: SxProps = {
  '& .ProseMirror': {
    minHeight: 260,
    p: 2,
    bgcolor: 'tokens.input',
    borderRadius: '12px',
    fontSize: 15,
    lineHeight: 1.55,
    overflowWrap: 'anywhere',
    '&:focus': {
      outline: '2px solid',
      outlineColor: 'tokens.success',
      outlineOffset: -2,
    },
    '& > *': { mt: 0, mb: 1.5 },
    '& li p': { my: 0.5 },
    '& :is(h1, h2, h3, h4, h5, h6)': { fontSize: 17 },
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

function getHtml(editor: Editor): string {
  return editor.isEmpty ? '' : editor.getHTML();
}

/** Edits the record's `bodyHtml`. */
export function BodyInput(): ReactElement {
  const { field, fieldState } = useInput({
    source: 'bodyHtml',
    defaultValue: '',
    validate: validateLength,
  });
  const editor = useEditor({
    extensions,
    editorProps,
    content: field.value,
    onUpdate: update => field.onChange(getHtml(update.editor)),
  });

  // Applies only the form's own changes. Writing typed text back would erase the undo history.
  useEffect(() => {
    if (
      !editor.isDestroyed &&
      !editor.isFocused &&
      field.value !== getHtml(editor)
    ) {
      editor
        .chain()
        .setMeta('addToHistory', false)
        .setContent(field.value, { emitUpdate: false })
        .run();
    }
  }, [editor, field.value]);

  return (
    <FormControl fullWidth error={fieldState.invalid} sx={{ mt: 1 }}>
      <InputLabel>{LABEL}</InputLabel>
      <EditorToolbar editor={editor} />
      <Box component={EditorContent} editor={editor} sx={editorStyles} />
      <FormHelperText>
        <InputHelperText
          error={fieldState.error?.message}
          helperText="Você pode colar do Word. As imagens do documento não vêm junto."
        />
      </FormHelperText>
    </FormControl>
  );
}
