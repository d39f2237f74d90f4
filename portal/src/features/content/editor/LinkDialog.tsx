import { Button, TextField } from '@mui/material';
import type { Editor } from '@tiptap/react';
import { Link } from 'lucide-react';
import { useState, type FormEvent, type ReactElement } from 'react';
import {
  DialogButtons,
  PanelDialog,
} from '../../../components/actions/PanelDialog';

/** Completes a typed site or e-mail address. Returns undefined for any other text. */
function parseLinkAddress(text: string): string | undefined {
  if (/^(https?:\/\/|mailto:|tel:)\S+$/i.test(text)) {
    return text;
  }
  if (/^[^\s@:/]+@[\w-]+(\.[\w-]+)+$/.test(text)) {
    return `mailto:${text}`;
  }
  return /^[\w-]+(\.[\w-]+)+([/?#]\S*)?$/.test(text)
    ? `https://${text}`
    : undefined;
}

interface LinkDialogProps {
  editor: Editor;
  onClose: () => void;
}

export function LinkDialog({ editor, onClose }: LinkDialogProps): ReactElement {
  const [address, setAddress] = useState<string>(
    editor.getAttributes('link').href ?? '',
  );
  const [isInvalid, setIsInvalid] = useState(false);

  function applyLink(event: FormEvent): void {
    event.preventDefault();
    // React would bubble the event out of the dialog and submit the page's form.
    event.stopPropagation();
    const text = address.trim();
    const href = parseLinkAddress(text);
    if (!href) {
      setIsInvalid(true);
      return;
    }
    if (editor.state.selection.empty && !editor.isActive('link')) {
      editor
        .chain()
        .focus()
        .insertContent({
          type: 'text',
          text,
          marks: [{ type: 'link', attrs: { href } }],
        })
        .run();
    } else {
      editor.chain().focus().extendMarkRange('link').setLink({ href }).run();
    }
    onClose();
  }

  function removeLink(): void {
    editor.chain().focus().unsetLink().run();
    onClose();
  }

  return (
    <PanelDialog
      icon={Link}
      title="Link"
      description="O trecho selecionado abre este endereço."
      onClose={onClose}
    >
      <form onSubmit={applyLink}>
        <TextField
          autoFocus
          fullWidth
          label="Site ou e-mail"
          value={address}
          onChange={event => setAddress(event.target.value)}
          error={isInvalid}
          helperText={
            isInvalid ? 'Digite um endereço como www.exemplo.com.br.' : ' '
          }
        />
        <DialogButtons>
          {editor.isActive('link') && (
            <Button color="error" onClick={removeLink}>
              Tirar link
            </Button>
          )}
          <Button variant="outlined" onClick={onClose}>
            Voltar
          </Button>
          <Button type="submit" variant="contained">
            Aplicar
          </Button>
        </DialogButtons>
      </form>
    </PanelDialog>
  );
}
