/** Lets the computer's keyboard work the keypad. The listener says whether it took the key. */
export function watchKeys(listener: (key: string) => boolean): () => void {
  const onKeyDown = (event: KeyboardEvent): void => {
    const target = event.target as Element;
    const isForTarget = target.matches(
      event.key === 'Enter' ? 'input, textarea, button' : 'input[type=text], textarea',
    );
    if (isForTarget || event.ctrlKey || event.metaKey) return;
    if (listener(event.key)) event.preventDefault();
  };
  document.addEventListener('keydown', onKeyDown);
  return () => document.removeEventListener('keydown', onKeyDown);
}
