/** A phone has no keys beyond those on its screen. */
export const watchKeys: (listener: (key: string) => boolean) => () => void = () => () => undefined;
