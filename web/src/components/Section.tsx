import { Box, Stack, Typography } from '@mui/material';
import type { ReactElement, ReactNode } from 'react';

interface Props {
  title: string;
  intro?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({
  title,
  intro,
  action,
  children,
  level = 'h2',
}: Props & { level?: 'h1' | 'h2' }): ReactElement {
  return (
    <Stack component="section" aria-label={title} spacing={level === 'h1' ? 3 : 1.5}>
      <Stack direction="row" sx={{ gap: 2, alignItems: 'center', flexWrap: 'wrap' }}>
        <Box sx={{ flex: '1 1 280px' }}>
          <Typography variant={level}>{title}</Typography>
          {intro && (
            <Typography variant="body2" color="textSecondary" sx={{ mt: 0.5, maxWidth: 720 }}>
              {intro}
            </Typography>
          )}
        </Box>
        {action}
      </Stack>
      {children}
    </Stack>
  );
}

export const Page = (props: Props): ReactElement => <Section level="h1" {...props} />;
