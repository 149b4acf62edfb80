import { CoupleDetailScreen } from '../../screens/staff/CoupleDetailScreen';
import { CreateCoupleScreen } from '../../screens/staff/CreateCoupleScreen';
import { UploadFilesScreen } from '../../screens/staff/UploadFilesScreen';
import { Stack } from '../stack';

export type CoupleManagementParamList = {
  CreateCouple: undefined;
  CoupleDetail: { coupleId: string };
  UploadFiles: { coupleId: string };
};

export const coupleManagementScreens = (
  <Stack.Group>
    <Stack.Screen component={CreateCoupleScreen} name="CreateCouple" />
    <Stack.Screen component={CoupleDetailScreen} name="CoupleDetail" />
    <Stack.Screen component={UploadFilesScreen} name="UploadFiles" />
  </Stack.Group>
);
