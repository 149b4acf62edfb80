import { screen } from '@testing-library/react-native';

import { PhotoImage } from '../../src/components/PhotoImage';

/** Returns the media path of each image that is mounted inside `element`. */
export function listImagePaths(element = screen.root) {
  return element.findAllByType(PhotoImage).map(({ props }) => (props as { path: string }).path);
}
