import { Box } from '@mui/material';
import type { ReactElement } from 'react';

export function QrCode({ label, image }: { label: string; image: string }): ReactElement {
  return (
    <Box component="img" alt={label} src={image} sx={{ width: 240, height: 240, alignSelf: 'center' }} />
  );
}
