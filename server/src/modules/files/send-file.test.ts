import { describe, expect } from 'vitest';
import { SAMPLE_FILES } from '../../../dev/samples/index.ts';
import { it } from '../../../test/fixtures.ts';
import { createOwner } from '../../../test/members.ts';
import { uploadFile } from '../../../test/messages.ts';

const DIGITS_FILE = { name: 'digits.txt', content: Buffer.from('0123456789') };

describe('GET /files/:id', () => {
  it('returns the uploaded bytes', async ({ staff }) => {
    const fileId = await uploadFile(staff, SAMPLE_FILES.image);

    const response = await staff.api.get(`/files/${fileId}`).expect('Content-Type', 'image/jpeg');

    expect(response.body).toEqual(SAMPLE_FILES.image.content);
  });

  it('encodes a non-ASCII name in Content-Disposition', async ({ staff }) => {
    const fileId = await uploadFile(staff, { ...DIGITS_FILE, name: 'я.txt' });

    const response = await staff.api.get(`/files/${fileId}`);

    expect(response.get('Content-Disposition')).toMatch(
      /^attachment;.*filename\*=UTF-8''%D1%8F\.txt$/,
    );
  });

  it.for([
    { range: 'bytes=2-4', text: '234', contentRange: 'bytes 2-4/10' },
    { range: 'bytes=-2', text: '89', contentRange: 'bytes 8-9/10' },
  ])('returns the range $range', async ({ range, text, contentRange }, { staff }) => {
    const fileId = await uploadFile(staff, DIGITS_FILE);

    const response = await staff.api
      .get(`/files/${fileId}`)
      .set('Range', range)
      .expect(206)
      .expect('Content-Range', contentRange);

    expect(response.text).toBe(text);
  });

  it('answers 416 to a range beyond the end', async ({ staff }) => {
    const fileId = await uploadFile(staff, DIGITS_FILE);

    const response = await staff.api.get(`/files/${fileId}`).set('Range', 'bytes=10-');

    expect(response.status).toBe(416);
  });

  it('needs a session', async ({ api, staff }) => {
    const fileId = await uploadFile(staff, DIGITS_FILE);

    expect((await api.get(`/files/${fileId}`)).status).toBe(401);
  });

  it('hides the file from another business', async ({ server, staff }) => {
    const fileId = await uploadFile(staff, DIGITS_FILE);
    const otherOwner = await createOwner(server);

    expect((await otherOwner.api.get(`/files/${fileId}`)).status).toBe(404);
  });
});
