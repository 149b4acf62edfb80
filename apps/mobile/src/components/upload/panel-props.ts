import type { Couple } from '@duvak/api-types';

import type { CoupleUpload } from '../../stores/upload-state';

/** The props of each state of `UploadCard`. */
export interface UploadPanelProps {
  couple: Couple;
  upload: CoupleUpload;
}
