import { Box, Typography } from '@mui/material';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { UserText } from './UserText';

/** Labels beside their values. */
export function Facts({ facts }: { facts: readonly (readonly [string, ReactNode])[] }): ReactElement {
  return (
    <Box
      component="dl"
      sx={{ display: 'grid', gridTemplateColumns: 'minmax(90px, 170px) 1fr', gap: '6px 16px', m: 0 }}
    >
      {facts.map(([label, value], index) => (
        <Fragment key={index}>
          <Typography component="dt" variant="body2" color="textSecondary">
            <UserText>{label}</UserText>
          </Typography>
          <Typography component="dd" variant="body2" sx={{ fontWeight: 600 }}>
            {typeof value === 'string' ? <UserText>{value}</UserText> : value}
          </Typography>
        </Fragment>
      ))}
    </Box>
  );
}
