import { toDataURL } from 'qrcode';

export const qrImageOf = (text: string): Promise<string> => toDataURL(text, { scale: 8 });
