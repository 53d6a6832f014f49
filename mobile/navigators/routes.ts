import type { InboxItem, Tile } from '@owner-dashboard/shared';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = {
  Home: undefined;
  /** `tile` is what the grid showed, so that the page has a title while it loads. */
  TileDetail: { tile: Pick<Tile, 'id' | 'title'> };
  Inbox: undefined;
  InboxItem: { id: InboxItem['id'] };
  Assistant: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
