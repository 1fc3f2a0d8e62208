import { addDays } from 'date-fns';
import { sql } from 'drizzle-orm';
import { describe, expect } from 'vitest';
import { SAMPLE_FILES } from '../../../dev/samples/index.ts';
import { it } from '../../../test/fixtures.ts';
import { sendStaffMessage, uploadFile } from '../../../test/messages.ts';
import { files } from '../../db/schema/files.ts';
import { deleteUnusedFilesTask, FILE_REFERENCE_COLUMNS } from './delete-files.ts';

describe('deleteUnusedFilesTask', () => {
  it('deletes an old upload that was never sent', async ({ server, staff }) => {
    await uploadFile(staff, SAMPLE_FILES.document);
    await server.database.update(files).set({ createdAt: addDays(server.clock.now(), -8) });

    await server.runPeriodicTasks([deleteUnusedFilesTask]);

    expect(await server.database.$count(files)).toBe(0);
  });

  it('keeps a recent upload', async ({ server, staff }) => {
    await uploadFile(staff, SAMPLE_FILES.document);
    await server.database.update(files).set({ createdAt: addDays(server.clock.now(), -6) });

    await server.runPeriodicTasks([deleteUnusedFilesTask]);

    expect(await server.database.$count(files)).toBe(1);
  });

  it('keeps an old file that a message uses', async ({ server, staff, chat }) => {
    await sendStaffMessage(server, staff, chat, {
      fileId: await uploadFile(staff, SAMPLE_FILES.document),
    });
    await server.database.update(files).set({ createdAt: addDays(server.clock.now(), -8) });

    await server.runPeriodicTasks([deleteUnusedFilesTask]);

    expect(await server.database.$count(files)).toBe(1);
  });

  it('checks as many columns as there are foreign keys to files', async ({ server }) => {
    const { rowCount } = await server.database.execute(
      sql`select from pg_constraint where confrelid = 'files'::regclass`,
    );

    expect(FILE_REFERENCE_COLUMNS.length).toBe(rowCount);
  });
});
