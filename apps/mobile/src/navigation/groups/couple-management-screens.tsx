import type { DeliveryLink } from '@duvak/api-types';

import { ChooseCoverScreen } from '../../screens/staff/ChooseCoverScreen';
import { CoupleDetailScreen } from '../../screens/staff/CoupleDetailScreen';
import { CoupleLinksScreen } from '../../screens/staff/CoupleLinksScreen';
import { CoupleSongsScreen } from '../../screens/staff/CoupleSongsScreen';
import { CreateCoupleScreen } from '../../screens/staff/CreateCoupleScreen';
import { DesignReviewScreen } from '../../screens/staff/DesignReviewScreen';
import { EditCoupleScreen } from '../../screens/staff/EditCoupleScreen';
import { LinkEditorScreen } from '../../screens/staff/LinkEditorScreen';
import { SelectionExportScreen } from '../../screens/staff/SelectionExportScreen';
import { UploadFilesScreen } from '../../screens/staff/UploadFilesScreen';
import { Stack } from '../stack';

export type CoupleManagementParamList = {
  CreateCouple: undefined;
  CoupleDetail: { coupleId: string };
  EditCouple: { coupleId: string };
  ChooseCover: { coupleId: string };
  DesignReview: { coupleId: string };
  CoupleSongs: { coupleId: string };
  CoupleLinks: { coupleId: string };
  /** Creates a link if `link` is omitted. */
  LinkEditor: { coupleId: string; link?: DeliveryLink };
  SelectionExport: { coupleId: string };
  UploadFiles: { coupleId: string };
};

export const coupleManagementScreens = (
  <Stack.Group>
    <Stack.Screen component={CreateCoupleScreen} name="CreateCouple" />
    <Stack.Screen component={CoupleDetailScreen} name="CoupleDetail" />
    <Stack.Screen component={EditCoupleScreen} name="EditCouple" />
    <Stack.Screen component={ChooseCoverScreen} name="ChooseCover" />
    <Stack.Screen component={DesignReviewScreen} name="DesignReview" />
    <Stack.Screen component={CoupleSongsScreen} name="CoupleSongs" />
    <Stack.Screen component={CoupleLinksScreen} name="CoupleLinks" />
    <Stack.Screen component={LinkEditorScreen} name="LinkEditor" />
    <Stack.Screen component={SelectionExportScreen} name="SelectionExport" />
    <Stack.Screen component={UploadFilesScreen} name="UploadFiles" />
  </Stack.Group>
);
