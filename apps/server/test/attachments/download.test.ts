import { SERVER_TIME_HEADER } from '@capsule/contract';
import { parse as parseContentDisposition } from 'content-disposition';

import { createDraftFixture } from './createDraftFixture.ts';

const DIGITS = { kind: 'file', bytes: Buffer.from('0123456789') } as const;

async function downloadAttachment(options, init?: RequestInit) {
  const { server, addToDraft } = await createDraftFixture();
  const { url } = await addToDraft(options);
  return server.fetch(url, init);
}

function readDisposition(response: Response) {
  return parseContentDisposition(response.headers.get('Content-Disposition'));
}

describe('byte ranges', () => {
  it.each([
    ['bytes=0-1', 206, 'bytes 0-1/10', '01'],
    ['bytes=7-', 206, 'bytes 7-9/10', '789'],
    ['bytes=-2', 206, 'bytes 8-9/10', '89'],
    ['bytes=8-99', 206, 'bytes 8-9/10', '89'],
    ['bytes=10-', 416, 'bytes */10', ''],
    ['bytes=0-1,5-6', 200, null, '0123456789'],
    ['lines=0-1', 200, null, '0123456789'],
  ])('responds to %s with %d', async (range, status, contentRange, text) => {
    const response = await downloadAttachment(DIGITS, { headers: { Range: range } });

    expect({
      status: response.status,
      contentRange: response.headers.get('Content-Range'),
      text: await response.text(),
    }).toEqual({ status, contentRange, text });
  });

  it('sends the whole file when If-Range names another version', async () => {
    const headers = { Range: 'bytes=0-1', 'If-Range': '"other"' };

    const response = await downloadAttachment(DIGITS, { headers });

    expect(await response.text()).toBe('0123456789');
  });
});

describe('headers', () => {
  const HEAD = { method: 'HEAD' };

  it('returns the file headers for HEAD', async () => {
    const response = await downloadAttachment(DIGITS, HEAD);

    expect(Object.fromEntries(response.headers)).toMatchObject({
      'accept-ranges': 'bytes',
      'cache-control': 'no-store',
      'content-length': '10',
      'content-security-policy': 'sandbox',
      'x-content-type-options': 'nosniff',
      [SERVER_TIME_HEADER.toLowerCase()]: expect.any(String),
    });
  });

  it.each([
    ['photo', 'image/jpeg'],
    ['video', 'video/mp4'],
    ['audio', 'audio/mp4'],
  ])('serves %s inline as %s, whatever type was declared', async (kind, expectedType) => {
    const response = await downloadAttachment({ kind, mimeType: 'text/html' }, HEAD);

    expect(response.headers.get('Content-Type')).toBe(expectedType);
    expect(readDisposition(response).type).toBe('inline');
  });

  it.each([
    ['page.html', 'image/png', 'text/html'],
    ['drawing.svg', 'image/svg+xml', 'image/svg+xml'],
    ['Contract.PDF', undefined, 'application/pdf'],
    ['scan', 'application/pdf', 'application/pdf'],
    ['data', 'text/x\r\nSet-Cookie: a', 'application/octet-stream'],
  ])('serves the file %s as a download', async (fileName, mimeType, expectedType) => {
    const response = await downloadAttachment({ kind: 'file', fileName, mimeType }, HEAD);

    expect(response.headers.get('Content-Type')).toBe(expectedType);
    expect(readDisposition(response).type).toBe('attachment');
  });

  it.each([
    ['file', '契約 #1 (copy).pdf', '契約 #1 (copy).pdf'],
    ['file', 'café 100%25 🎉.tar.gz', 'café 100%25 🎉.tar.gz'],
    ['file', 'a/b\\"c"\r\n.txt', 'a_b__c___.txt'],
    ['file', 'README', 'README'],
    ['file', `${'約'.repeat(200)}.pdf`, `${'約'.repeat(83)}.pdf`],
    ['photo', 'IMG_0001.HEIC', 'IMG_0001.jpg'],
    ['photo', 'IMG_0002.JPEG', 'IMG_0002.JPEG'],
    ['audio', null, 'audio.m4a'],
  ])('names the download of the %s %j', async (kind, fileName, expectedName) => {
    const response = await downloadAttachment({ kind, fileName }, HEAD);

    expect(readDisposition(response).parameters.filename).toBe(expectedName);
  });
});

describe('attachment fields', () => {
  it('keeps the name 契約 #1 (copy).pdf', async () => {
    const { addToDraft } = await createDraftFixture();

    const attachment = await addToDraft({ kind: 'file', fileName: '契約 #1 (copy).pdf' });

    expect(attachment.fileName).toBe('契約 #1 (copy).pdf');
  });

  it.each([
    ['photo', '.jpg'],
    ['video', '.mp4'],
    ['audio', '.m4a'],
  ])('ends the URL path of an unnamed %s in %s', async (kind, expectedExtension) => {
    const { addToDraft } = await createDraftFixture();

    const { url } = await addToDraft({ kind, fileName: null });

    expect(new URL(url).pathname.slice(-4)).toBe(expectedExtension);
  });
});
