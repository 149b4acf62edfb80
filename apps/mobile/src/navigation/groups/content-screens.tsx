import type { AlbumOption, AlbumOptionKind, GuideNote, Product } from '@duvak/api-types';

import { AlbumOptionEditorScreen } from '../../screens/staff/content/AlbumOptionEditorScreen';
import { AlbumOptionsScreen } from '../../screens/staff/content/AlbumOptionsScreen';
import { GuideNoteEditorScreen } from '../../screens/staff/content/GuideNoteEditorScreen';
import { GuideNotesScreen } from '../../screens/staff/content/GuideNotesScreen';
import { ProductEditorScreen } from '../../screens/staff/content/ProductEditorScreen';
import { ProductsScreen } from '../../screens/staff/content/ProductsScreen';
import { Stack } from '../stack';

/** An editor starts from the given record, and creates one if none is given. */
export type ContentParamList = {
  GuideNotes: undefined;
  GuideNoteEditor: { note?: GuideNote };
  AlbumOptions: undefined;
  AlbumOptionEditor: { kind: AlbumOptionKind; option?: AlbumOption };
  Products: undefined;
  ProductEditor: { product?: Product };
};

export const contentScreens = (
  <Stack.Group>
    <Stack.Screen component={GuideNotesScreen} name="GuideNotes" />
    <Stack.Screen component={GuideNoteEditorScreen} name="GuideNoteEditor" />
    <Stack.Screen component={AlbumOptionsScreen} name="AlbumOptions" />
    <Stack.Screen component={AlbumOptionEditorScreen} name="AlbumOptionEditor" />
    <Stack.Screen component={ProductsScreen} name="Products" />
    <Stack.Screen component={ProductEditorScreen} name="ProductEditor" />
  </Stack.Group>
);
