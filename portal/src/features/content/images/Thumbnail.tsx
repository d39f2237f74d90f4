import { Avatar } from '@mui/material';
import { ImageIcon } from 'lucide-react';
import type { ReactElement } from 'react';
import { getToneColors } from '../../../components/feedback/tones';
import type { UploadedFile } from './upload-file';

interface ThumbnailProps {
  image: UploadedFile | null | undefined;
  width?: number;
  height?: number;
}

export function Thumbnail({
  image,
  width = 64,
  height = 44,
}: ThumbnailProps): ReactElement {
  return (
    <Avatar
      variant="rounded"
      alt=""
      src={image?.thumbnailUrl}
      sx={{ width, height, borderRadius: '10px', ...getToneColors('neutral') }}
    >
      <ImageIcon size={18} />
    </Avatar>
  );
}
