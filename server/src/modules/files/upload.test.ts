import { describe, expect } from 'vitest';
import { SAMPLE_FILES } from '../../../dev/samples/index.ts';
import { it } from '../../../test/fixtures.ts';
import { padFile, postFile } from '../../../test/messages.ts';
import { MAX_FILE_SIZE_BYTES } from './file-types.ts';

const HEIC_HEADER = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic');
const COMPOUND_FILE_HEADER = Buffer.from('d0cf11e0a1b11ae10000000000000000', 'hex');
const EXECUTABLE_HEADER = Buffer.from('4d5a90000300000004000000', 'hex');

describe('POST /files', () => {
  it('describes an image by its content', async ({ staff }) => {
    const response = await postFile(staff, { ...SAMPLE_FILES.image, name: 'photo.png' }).expect(
      201,
    );

    expect(response.body).toMatchObject({
      name: 'photo.png.jpg',
      mimeType: 'image/jpeg',
      width: 800,
      height: 600,
    });
  });

  it.for([
    { name: 'IMG_0001.HEIC', content: HEIC_HEADER, mimeType: 'image/heic' },
    { name: 'form.doc', content: COMPOUND_FILE_HEADER, mimeType: 'application/msword' },
    { name: 'notes.txt', content: Buffer.from('GIFT cards: 3'), mimeType: 'text/plain' },
    {
      name: 'clients.csv',
      content: Buffer.from('\uFEFFname;phone', 'utf16le'),
      mimeType: 'text/csv',
    },
    SAMPLE_FILES.document,
    SAMPLE_FILES.voice,
  ])('accepts $name as $mimeType', async (file, { staff }) => {
    const response = await postFile(staff, file).expect(201);

    expect(response.body).toMatchObject({ name: file.name, mimeType: file.mimeType });
  });

  it.for([
    { name: 'prices.pdf', content: EXECUTABLE_HEADER },
    { name: 'notes.txt', content: EXECUTABLE_HEADER },
    { name: 'setup.msi', content: COMPOUND_FILE_HEADER },
    { name: 'logo.svg', content: Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>') },
  ])('refuses the content of $name with 415', async (file, { staff }) => {
    const response = await postFile(staff, file).expect(415);

    expect(response.body).toMatchObject({ code: 'unsupported_file_type' });
  });

  it('keeps a name in another script', async ({ staff }) => {
    const response = await postFile(staff, { ...SAMPLE_FILES.document, name: 'Прайс 价格.pdf' });

    expect(response.body).toMatchObject({ name: 'Прайс 价格.pdf' });
  });

  it('prefers the name in the query', async ({ staff }) => {
    const response = await postFile(staff, SAMPLE_FILES.document).query({
      name: 'Größe "50%".pdf',
    });

    expect(response.body).toMatchObject({ name: 'Größe "50%".pdf' });
  });

  it('accepts a file of exactly the limit', async ({ staff }) => {
    const response = await postFile(staff, padFile(SAMPLE_FILES.document, MAX_FILE_SIZE_BYTES));

    expect(response.body).toMatchObject({ sizeBytes: MAX_FILE_SIZE_BYTES });
  });

  it.for([MAX_FILE_SIZE_BYTES + 1, 20 * 1024 * 1024])(
    'refuses %d bytes and names the limit',
    async (sizeBytes, { staff }) => {
      const response = await postFile(staff, padFile(SAMPLE_FILES.document, sizeBytes)).expect(413);

      expect(response.body).toMatchObject({
        message: 'This file is too large. You can send up to 16\u00A0MB.',
      });
    },
  );

  it('refuses an empty file', async ({ staff }) => {
    const response = await postFile(staff, { name: 'notes.txt', content: Buffer.alloc(0) }).expect(
      400,
    );

    expect(response.body).toMatchObject({ code: 'empty_file' });
  });

  it('refuses a request without a file', async ({ staff }) => {
    const response = await staff.api.post('/files').field('comment', 'hello').expect(400);

    expect(response.body).toMatchObject({ code: 'malformed_upload' });
  });

  it('refuses a body that ends inside the file', async ({ staff }) => {
    const body =
      '--limit\r\nContent-Disposition: form-data; name="file"; filename="notes.txt"\r\n\r\nunfinished';

    const response = await staff.api
      .post('/files')
      .type('multipart/form-data; boundary=limit')
      .send(body)
      .expect(400);

    expect(response.body).toMatchObject({ code: 'malformed_upload' });
  });
});
