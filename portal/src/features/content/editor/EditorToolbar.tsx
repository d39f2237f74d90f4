import { Stack, ToggleButton } from '@mui/material';
import {
  useEditorState,
  type ChainedCommands,
  type Editor,
} from '@tiptap/react';
import {
  Bold,
  Heading,
  Italic,
  Link,
  List,
  ListOrdered,
  Quote,
  type LucideIcon,
} from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { LinkDialog } from './LinkDialog';

interface Format {
  /** The name of the Tiptap mark or node. */
  name: string;
  label: string;
  icon: LucideIcon;
  /** Absent for the link, which needs an address. */
  toggle?: (chain: ChainedCommands) => ChainedCommands;
}

const FORMATS: Format[] = [
  {
    name: 'bold',
    label: 'Negrito',
    icon: Bold,
    toggle: chain => chain.toggleBold(),
  },
  {
    name: 'italic',
    label: 'Itálico',
    icon: Italic,
    toggle: chain => chain.toggleItalic(),
  },
  {
    name: 'heading',
    label: 'Subtítulo',
    icon: Heading,
    toggle: chain => chain.toggleHeading({ level: 2 }),
  },
  {
    name: 'bulletList',
    label: 'Lista',
    icon: List,
    toggle: chain => chain.toggleBulletList(),
  },
  {
    name: 'orderedList',
    label: 'Numeração',
    icon: ListOrdered,
    toggle: chain => chain.toggleOrderedList(),
  },
  {
    name: 'blockquote',
    label: 'Citação',
    icon: Quote,
    toggle: chain => chain.toggleBlockquote(),
  },
  { name: 'link', label: 'Link', icon: Link },
];

export function EditorToolbar({ editor }: { editor: Editor }): ReactElement {
  const [isLinkDialogOpen, setIsLinkDialogOpen] = useState(false);
  const activeFormats = useEditorState({
    editor,
    selector: state =>
      FORMATS.map(({ name }) => name).filter(name =>
        state.editor.isActive(name),
      ),
  });
  return (
    <Stack
      role="toolbar"
      aria-label="Formatação"
      direction="row"
      flexWrap="wrap"
      gap={0.5}
      py={0.75}
      position="sticky"
      top={0}
      zIndex={1}
      bgcolor="tokens.card"
    >
      {FORMATS.map(({ name, label, icon: Icon, toggle }) => (
        <ToggleButton
          key={name}
          value={name}
          size="small"
          selected={activeFormats.includes(name)}
          // Keeps the focus and the selection in the editor.
          onMouseDown={event => event.preventDefault()}
          onClick={() =>
            toggle
              ? toggle(editor.chain().focus()).run()
              : setIsLinkDialogOpen(true)
          }
          sx={{
            gap: 0.75,
            px: 1.25,
            borderRadius: 5,
            color: 'text.primary',
            textTransform: 'none',
          }}
        >
          <Icon size={16} />
          {label}
        </ToggleButton>
      ))}
      {isLinkDialogOpen && (
        <LinkDialog
          editor={editor}
          onClose={() => setIsLinkDialogOpen(false)}
        />
      )}
    </Stack>
  );
}
