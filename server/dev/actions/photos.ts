import { approvePhoto } from '../../src/modules/photos/photo-review.js';
import { listProfilePhotos } from '../../src/modules/photos/photo-storage.js';
import type { DevAction } from './action.js';

export const photosActions: DevAction[] = [
  {
    name: 'approve-photos',
    label: 'Approve my photos',
    async run(context, session) {
      for (const photo of await listProfilePhotos(context.database, session.memberId)) {
        if (photo.state === 'pending') await approvePhoto(context, photo.id);
      }
    },
  },
];
