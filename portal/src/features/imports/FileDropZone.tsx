import { Button, Stack, Typography } from '@mui/material';
import { FileSpreadsheet, Upload } from 'lucide-react';
import {
  useRef,
  useState,
  type ChangeEvent,
  type DragEvent,
  type ReactElement,
} from 'react';
import { ShopIllustration } from '../../components/feedback/ShopIllustration';

interface FileDropZoneProps {
  extensions: string[];
  caption: string;
  isUploading: boolean;
  onChoose: (file: File) => void;
}

export function FileDropZone({
  extensions,
  caption,
  isUploading,
  onChoose,
}: FileDropZoneProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);
  const [isDragging, setIsDragging] = useState(false);

  function chooseFirstFile(files: FileList | null): void {
    if (files?.[0] && !isUploading) {
      onChoose(files[0]);
    }
  }

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    chooseFirstFile(target.files);
    // Choosing the same file again must fire another change event.
    target.value = '';
  }

  function handleDrag(event: DragEvent): void {
    event.preventDefault();
    setIsDragging(event.type === 'dragover');
    if (event.type === 'drop') {
      chooseFirstFile(event.dataTransfer.files);
    }
  }

  return (
    <Stack
      alignItems="center"
      textAlign="center"
      p={4}
      border="2px dashed"
      borderColor={isDragging ? 'tokens.accent' : 'divider'}
      borderRadius="16px"
      onDragOver={handleDrag}
      onDragLeave={handleDrag}
      onDrop={handleDrag}
    >
      <ShopIllustration icon={FileSpreadsheet} />
      <Typography variant="h3" component="h2" mt={2}>
        {isUploading ? 'Enviando o arquivo…' : 'Arraste o arquivo para cá'}
      </Typography>
      <Typography color="textSecondary" mt={0.5} mb={2}>
        {caption}
      </Typography>
      <Button
        variant="contained"
        startIcon={<Upload />}
        loading={isUploading}
        onClick={() => inputRef.current?.click()}
      >
        Escolher arquivo
      </Button>
      <input
        ref={inputRef}
        hidden
        type="file"
        accept={extensions.join(',')}
        onChange={handleChange}
      />
    </Stack>
  );
}
