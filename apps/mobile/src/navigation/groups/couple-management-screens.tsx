import { ChooseCoverScreen } from '../../screens/staff/ChooseCoverScreen';
import { CoupleDetailScreen } from '../../screens/staff/CoupleDetailScreen';
import { CreateCoupleScreen } from '../../screens/staff/CreateCoupleScreen';
import { EditCoupleScreen } from '../../screens/staff/EditCoupleScreen';
import { UploadFilesScreen } from '../../screens/staff/UploadFilesScreen';
import { Stack } from '../stack';

export type CoupleManagementParamList = {
  CreateCouple: undefined;
  CoupleDetail: { coupleId: string };
  EditCouple: { coupleId: string };
  ChooseCover: { coupleId: string };
  UploadFiles: { coupleId: string };
};

export const coupleManagementScreens = (
  <Stack.Group>
    <Stack.Screen component={CreateCoupleScreen} name="CreateCouple" />
    <Stack.Screen component={CoupleDetailScreen} name="CoupleDetail" />
    <Stack.Screen component={EditCoupleScreen} name="EditCouple" />
    <Stack.Screen component={ChooseCoverScreen} name="ChooseCover" />
    <Stack.Screen component={UploadFilesScreen} name="UploadFiles" />
  </Stack.Group>
);
