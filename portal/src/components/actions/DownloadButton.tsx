import { Button, type ButtonProps } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import type { ReactElement } from 'react';
import { useNotify } from 'react-admin';
import { downloadFile } from '../../utils/download';

interface DownloadButtonProps extends Pick<ButtonProps, 'variant' | 'size'> {
  url: string;
  fileName: string;
  label: string;
  method?: 'GET' | 'POST';
}

export function DownloadButton({
  url,
  fileName,
  label,
  method,
  variant = 'outlined',
  size,
}: DownloadButtonProps): ReactElement {
  const notify = useNotify();
  const download = useMutation({
    mutationFn: () => downloadFile(url, fileName, method),
    onError: error => notify(error.message, { type: 'error' }),
  });
  return (
    <Button
      variant={variant}
      size={size}
      startIcon={<Download />}
      loading={download.isPending}
      onClick={event => {
        event.stopPropagation();
        download.mutate();
      }}
    >
      {label}
    </Button>
  );
}
