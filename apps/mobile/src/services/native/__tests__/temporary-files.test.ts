import { mockFiles } from '../../../../dev/testing/mock-file-system';
import { createTemporaryPath } from '../temporary-files';

jest.mock('expo-file-system', () =>
  jest.requireActual<object>('../../../../dev/testing/mock-file-system'),
);

test("the first path of a launch deletes the previous launch's files", () => {
  mockFiles.set('file:///cache/temporary/earlier/a.jpg', 'jpeg');

  createTemporaryPath('b.jpg');

  expect([...mockFiles]).toEqual([]);
});
