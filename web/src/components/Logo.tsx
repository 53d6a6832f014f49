import Restaurant from '@mui/icons-material/Restaurant';
import { Avatar } from '@mui/material';
import type { ReactElement } from 'react';

/** The company's logo, or the app's own mark until it has one. */
export function Logo({ logo, size }: { logo: string | null; size: number }): ReactElement {
  return (
    <Avatar
      variant="rounded"
      src={logo ?? undefined}
      alt="Company logo"
      sx={{
        width: size,
        height: size,
        bgcolor: logo ? undefined : 'primary.light',
        img: { objectFit: 'contain' },
      }}
    >
      <Restaurant sx={{ fontSize: size * 0.55 }} />
    </Avatar>
  );
}
