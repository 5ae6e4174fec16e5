import * as api from '@conference/api/admin/programme';
import {
  addRecord,
  editRecord,
  readVersionedDraft,
  removeRecord,
  ROOM,
  SESSION,
  setPhoto,
  SPEAKER,
} from './draft';
import { publish, restore, review } from './releases';
import { editionRoute } from './route';

export const programmeRoutes = [
  editionRoute(api.getDraft, readVersionedDraft),

  editionRoute(api.addSession, (records, edition, { body }) => addRecord(records, edition, SESSION, body)),
  editionRoute(api.changeSession, (records, edition, { params, body }) =>
    editRecord(records, edition, SESSION, params.id, body),
  ),
  editionRoute(api.removeSession, (records, edition, { params, query }) =>
    removeRecord(records, edition, SESSION, { ...params, ...query }),
  ),

  editionRoute(api.addSpeaker, (records, edition, { body }) => addRecord(records, edition, SPEAKER, body)),
  editionRoute(api.changeSpeaker, (records, edition, { params, body }) =>
    editRecord(records, edition, SPEAKER, params.id, body),
  ),
  editionRoute(api.removeSpeaker, (records, edition, { params, query }) =>
    removeRecord(records, edition, SPEAKER, { ...params, ...query }),
  ),
  editionRoute(api.putSpeakerPhoto, (records, edition, { params, file }) =>
    setPhoto(records, edition, params.id, file),
  ),
  editionRoute(api.deleteSpeakerPhoto, (records, edition, { params }) =>
    setPhoto(records, edition, params.id),
  ),

  editionRoute(api.addRoom, (records, edition, { body }) => addRecord(records, edition, ROOM, body)),
  editionRoute(api.changeRoom, (records, edition, { params, body }) =>
    editRecord(records, edition, ROOM, params.id, body),
  ),
  editionRoute(api.removeRoom, (records, edition, { params, query }) =>
    removeRecord(records, edition, ROOM, { ...params, ...query }),
  ),

  editionRoute(api.getReview, review),
  editionRoute(api.publishDraft, (records, edition, { body }) => publish(records, edition, body.version)),
  editionRoute(api.listReleases, (records, { id }) => records.listReleases(id)),
  editionRoute(api.restoreRelease, (records, edition, { params, body }) =>
    restore(records, edition, params.id, body.version),
  ),
];
