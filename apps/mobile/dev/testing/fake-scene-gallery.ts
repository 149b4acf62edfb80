import type {
  DeletePhotosInput,
  MovePhotosInput,
  RenameSceneInput,
  Selection,
} from '@duvak/api-types';

import { groupByScene } from '../../src/utils/scene-sections';
import { createPhoto } from './factories/photos';
import { FakeGallery } from './fake-gallery';

/** A gallery with the scene and photo management routes. The scene `''` stands for none. */
export class FakeSceneGallery extends FakeGallery {
  constructor(photoCountsByScene: Record<string, number>, selection?: Partial<Selection>) {
    super(0, selection);
    this.photos = Object.entries(photoCountsByScene)
      .flatMap(([scene, photoCount]) => Array<string>(photoCount).fill(scene))
      .map((scene, index) => createPhoto(index + 1, { scene: scene || undefined }));

    this.api
      .setReply('GET /couples/{coupleId}/scenes', () => this.listScenes())
      .setReply('POST /couples/{coupleId}/photos/move', ({ body }) =>
        this.movePhotos(body as MovePhotosInput),
      )
      .setReply('POST /couples/{coupleId}/scenes/rename', ({ body }) => {
        const { name, newName } = body as RenameSceneInput;
        const photoIds = this.photos.filter(({ scene }) => scene === name).map(({ id }) => id);
        return this.movePhotos({ photoIds, scene: newName });
      })
      .setReply(
        'POST /couples/{coupleId}/photos/delete',
        ({ body }) => void this.deletePhotos((body as DeletePhotosInput).photoIds),
      );
  }

  deletePhotos(photoIds: string[]) {
    this.photos = this.photos.filter(({ id }) => !photoIds.includes(id));
    const { favouritePhotoIds } = this.selection;
    this.changeSelection({
      favouritePhotoIds: favouritePhotoIds.filter((id) => !photoIds.includes(id)),
    });
  }

  /** Gives the photo its second version, and returns it. */
  replacePhoto(photoId: string) {
    this.photos = this.photos.map((photo) => {
      if (photo.id !== photoId) return photo;
      const thumbUrl = photo.thumbUrl.replace('v=1', 'v=2');
      return { ...photo, version: 2, thumbUrl, previewUrl: photo.previewUrl.replace('v=1', 'v=2') };
    });
    return this.photos.find(({ id }) => id === photoId);
  }

  private listScenes() {
    const items = groupByScene(this.photos).map(({ name, photos }) => ({
      name: name || undefined,
      photoCount: photos.length,
      publishedPhotoCount: photos.length,
    }));
    return { items };
  }

  private movePhotos({ photoIds, scene }: MovePhotosInput) {
    this.photos = this.photos.map((photo) =>
      photoIds.includes(photo.id) ? { ...photo, scene: scene || undefined } : photo,
    );
    return this.listScenes();
  }
}
