import * as api from '@conference/api/admin/editions';
import { getEditionDocuments } from '@conference/api/documents';
import { Refusal } from '@conference/api/problem';
import { noActiveEdition } from '@conference/api/programme';
import { changeDocuments, readDocuments, readFinishedDocuments } from './documents';
import { addEdition, changeEdition, editionRecord, findActiveEdition, setActive, setLogo } from './editions';
import { countActivationEffects, findMissingSteps } from './readiness';
import { editionRoute, route } from './route';

export const editionRoutes = [
  route(api.listEditions, async (records) =>
    (await records.listEditions()).map(editionRecord).sort((a, b) => b.startDate.localeCompare(a.startDate)),
  ),
  route(api.createEdition, async (records, { body: { copyFrom, ...details } }) =>
    editionRecord(await addEdition(records, details, copyFrom)),
  ),
  editionRoute(api.updateEdition, async (records, edition, { body }) =>
    editionRecord(await changeEdition(records, edition, body)),
  ),
  editionRoute(api.putLogo, (records, edition, { file }) => setLogo(records, edition, file)),
  editionRoute(api.deleteLogo, (records, edition) => setLogo(records, edition)),
  editionRoute(api.getDocuments, readDocuments),
  editionRoute(api.putDocuments, (records, edition, { body }) => changeDocuments(records, edition, body)),
  editionRoute(api.getChecklist, async (records, edition) => ({
    missing: await findMissingSteps(records, edition),
  })),
  editionRoute(api.getActivationEffects, countActivationEffects),
  editionRoute(api.activateEdition, (records, edition) => setActive(records, edition, true)),
  editionRoute(api.deactivateEdition, (records, edition) => setActive(records, edition, false)),
  route(getEditionDocuments, async (records) => {
    const edition = await findActiveEdition(records);
    if (!edition) throw new Refusal(noActiveEdition);
    return readFinishedDocuments(records, edition);
  }),
];
