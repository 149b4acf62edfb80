import type { Couple } from '@duvak/api-types';

import type { CoupleUpload } from '../../stores/upload-state';

/** The props of each state of `UploadCard`. */
export interface UploadPanelProps {
  couple: Couple;
  upload: CoupleUpload;
}

/** The props of the states in which staff can pick photos. */
export interface PickingPanelProps extends UploadPanelProps {
  /** The scene of the photos that are picked next. It can be `NO_SCENE`. */
  scene: string;
  onChangeScene: (scene: string) => void;
}
