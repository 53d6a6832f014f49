import { createTheme } from '@mui/material/styles';

const BRAND = '#E87E35';
const TINT = '#FFF3E0';

export const MONOSPACE = 'ui-monospace, Menlo, Consolas, monospace';

export const theme = createTheme({
  palette: {
    // The brand's own orange is too light to carry text.
    primary: { main: '#B4530F', light: BRAND },
    success: { main: '#2E7D52' },
    info: { main: '#1E5AA8' },
    warning: { main: '#B4530F' },
    error: { main: '#C62828' },
    text: { primary: '#1A1A2E', secondary: '#666666' },
    background: { default: '#F9F9F9' },
    divider: '#F0F0F0',
  },
  shape: { borderRadius: 12 },
  typography: {
    fontFamily: "system-ui, -apple-system, 'Segoe UI', sans-serif",
    h1: { fontSize: 24, fontWeight: 700 },
    h2: { fontSize: 18, fontWeight: 700 },
    h3: { fontSize: 16, fontWeight: 600 },
    button: { textTransform: 'none', fontWeight: 600 },
  },
  components: {
    MuiButton: {
      defaultProps: { disableElevation: true },
      styleOverrides: { root: { minHeight: 44, whiteSpace: 'nowrap', flexShrink: 0 } },
    },
    MuiIconButton: { styleOverrides: { root: { width: 44, height: 44 } } },
    MuiCard: { styleOverrides: { root: { borderRadius: 16, boxShadow: '0 1px 6px rgba(0, 0, 0, 0.08)' } } },
    MuiChip: { defaultProps: { size: 'small', variant: 'outlined' } },
    MuiDialog: { defaultProps: { fullWidth: true, maxWidth: 'sm' } },
    MuiDialogActions: { styleOverrides: { root: { padding: '8px 24px 20px' } } },
    MuiDrawer: { styleOverrides: { paper: { width: 240, background: TINT, border: 'none' } } },
    MuiTableCell: {
      styleOverrides: { root: { borderColor: '#F0F0F0' }, head: { fontWeight: 600, whiteSpace: 'nowrap' } },
    },
    MuiTextField: { defaultProps: { fullWidth: true } },
  },
});
