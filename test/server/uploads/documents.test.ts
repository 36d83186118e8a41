import sharp from 'sharp';
import { describe, expect, test } from 'vitest';

import { signInAsStaff } from '../rig/callers';
import { setUpServer } from '../rig/setUpServer';
import { downloadFile, truncateToHalf, uploadFile } from './files';

const server = await setUpServer();
const staff = await signInAsStaff(server, { role: 'facilitator' });

const PDF = '%PDF-1.4\n1 0 obj <</Type /Catalog>> endobj\ntrailer <</Root 1 0 R>>\n%%EOF\n';
const HEIC_HEADER = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
const ROTATED_CLOCKWISE = 6;

const phonePhoto = await sharp({
  create: { width: 2000, height: 1000, channels: 3, background: 'teal' },
})
  .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
  .withMetadata({ orientation: ROTATED_CLOCKWISE })
  .jpeg()
  .toBuffer();

describe('a photo', () => {
  async function readStoredMetadata() {
    const { body } = await uploadFile(staff, 'image', phonePhoto);
    return sharp(await downloadFile(staff, body.key)).metadata();
  }

  test('is turned upright and resized', async () => {
    expect(await readStoredMetadata()).toMatchObject({ format: 'jpeg', width: 800, height: 1600 });
  });

  test('loses its Exif data, which holds its location', async () => {
    expect((await readStoredMetadata()).exif).toBeUndefined();
  });

  test.each([
    ['HEIC', HEIC_HEADER, 'export it from Photos as a JPEG'],
    ['SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 'not a photo'],
    ['truncated', truncateToHalf(phonePhoto), 'damaged'],
  ])('that is %s is refused with the reason', async (_description, contents, expected) => {
    expect((await uploadFile(staff, 'image', contents, 'photo.jpg')).body.error.message).toContain(
      expected,
    );
  });
});

describe('a handout', () => {
  test('is stored unchanged', async () => {
    const { body } = await uploadFile(staff, 'handout', PDF);

    expect(String(await downloadFile(staff, body.key))).toBe(PDF);
  });

  test.each([
    ['a web page', '<!doctype html><p>Week one</p>', 'not a PDF'],
    ['truncated', PDF.slice(0, 40), 'damaged'],
  ])('that is %s is refused with the reason', async (_description, contents, expected) => {
    expect(
      (await uploadFile(staff, 'handout', contents, 'handout.pdf')).body.error.message,
    ).toContain(expected);
  });
});
