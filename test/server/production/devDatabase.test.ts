import { loadDataKey } from '@stillpond/server/features/sync/dataKey';
import { expect, test } from 'vitest';

import { prepareDevDatabase } from '../../../dev/launcher/devDatabase';
import { SAMPLE_CODES } from '../../../dev/samples/addSampleData';
import { createDeployment } from '../rig/deployment';

test('the dev launcher adds its sample data once', async () => {
  const { config, db } = await createDeployment();
  const listCodes = () => db.selectFrom('accessCodes').select('code').orderBy('code').execute();
  await prepareDevDatabase(config, {});
  const codes = await listCodes();

  await prepareDevDatabase(config, {});

  expect(codes).toContainEqual({ code: SAMPLE_CODES.oneCourse });
  expect(await listCodes()).toEqual(codes);
});

test('the dev launcher refuses to reset a production database', async () => {
  const { config, db } = await createDeployment();
  await loadDataKey(db, 'the secret of a production server');

  await expect(prepareDevDatabase(config, { reset: true })).rejects.toThrow('real SECRET_KEY');
});
