import { Button, type ButtonProps } from '@mui/material';
import { useRef, type ReactElement } from 'react';

export function FileButton({
  accept,
  onFile,
  ...button
}: ButtonProps & { accept: string; onFile(file: File): void }): ReactElement {
  const input = useRef<HTMLInputElement>(null);
  return (
    <>
      <Button {...button} onClick={() => input.current?.click()} />
      <input
        ref={input}
        hidden
        type="file"
        accept={accept}
        onChange={({ target }) => {
          if (target.files?.[0]) onFile(target.files[0]);
          // Otherwise choosing the same file again would do nothing.
          target.value = '';
        }}
      />
    </>
  );
}
